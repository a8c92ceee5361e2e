// Traditional or Japanese character, then its simplified form. Only characters that the vocabulary uses are needed.
export const hanVariants = `
  藍蓝 綠绿 緑绿 紅红 黃黄 銀银 黒黑 欖榄 蘭兰 寶宝 煙烟 霧雾 櫻樱 桜樱 檳槟 麥麦 鐵铁 羅罗 薰熏 駝驼 楓枫
`
  .trim()
  .split(/\s+/);
