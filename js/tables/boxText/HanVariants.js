// Traditional or Japanese character, then its simplified form. Only characters that the vocabulary uses are needed.
export const hanVariants = `
  藍蓝 綠绿 緑绿 紅红 黃黄 銀银 黒黑 欖榄 鐵铁 薰熏 駝驼
  拋抛 棄弃 雙双 兩两 週周 個个 換换 裝装 對对 單单 隱隐 鏡镜 觸触 軟软 親亲 膠胶 濾滤 濕湿 徑径 數数 遠远 視视
  妝妆 粧妆 郵邮 艦舰 進进 韓韩 國国 臺台 灣湾 價价 現现 貨货 運运 預预 購购 試试 維维 顏颜 號号 著着 繫系 糸系
  護护 養养 潔洁 潤润 藥药 鹽盐 侶侣 聯联 納纳 陽阳 頭头 機机 髮发 發发 線线 筆笔 據据 計计 總总 實实 贈赠
  產产 産产 製制 質质 證证 効效 為为 檢检 軸轴
  愛爱 爾尔 倫伦 庫库 強强 嬌娇 優优 儷俪 歐欧 緹缇 見见 圓圆 碩硕 華华 學学 綺绮 詩诗 衛卫 萊莱 瀾澜 絲丝
`
  .trim()
  .split(/\s+/);
