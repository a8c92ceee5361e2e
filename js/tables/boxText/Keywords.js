// Words that only contact lenses, and things made for them, carry.
export const contactLensWords = `contact lens, contact lenses, brand contact lenses,
  colored contacts, coloured contacts, color contacts,
  colored lenses, coloured lenses, circle lens, circle lenses, soft lens, soft lenses, cosmetic lenses, softlens,
  lentes de contacto, lente de contacto, lentillas, pupilentes, lentes de contato, lente de contato,
  lentilles de contact, lentille de contact, lentilles de couleur, lentilles souples, Kontaktlinsen, Kontaktlinse,
  Farblinsen, 隐形眼镜, 隐形眼睛, 隐眼, 接触镜, 美瞳, 彩瞳, 彩片, コンタクトレンズ, カラーコンタクト, カラコン, サークルレンズ,
  콘택트렌즈, 컬러렌즈, 칼라렌즈, 서클렌즈, 써클렌즈, 소프트렌즈, عدسات لاصقة, عدسات ملونة`;

// Cameras and glasses have these too.
export const lensWords = `lens, lenses, contacts, lente, lentes, lentille, lentilles, Linsen, レンズ, コンタクト, 렌즈, عدسات,
  toric, astigmatism, multifocal, hydrogel, silicone hydrogel, limbal ring, graduada, graduadas, com grau,
  tórica, tóricas, astigmatismo, miopia`;

// Words that say the lenses have a color without naming it.
export const tintWords = `color, colors, colour, colours, colored, coloured, cosmetic, colorblends, colorblend,
  colourblends, colourblend, define, colores, colorida, coloridas, cor, couleur, couleurs, colorées, farbig, farbige,
  Farbe, 彩色, 美妆, 彩妆, カラー, ディファイン, 컬러, 칼라, 디파인`;

// Print that is neither a brand nor a shade.
export const boilerplate = `contact, soft contact, disposable, disposables, replacement, sterile, wear,
  daily wear, extended wear, daily use, spherical, aspheric, optics, presbyopia, silicone, hydro, visibility, tinted,
  handling tint, blue handling tint, light blue handling tint, blue visibility tint, light blue visibility tint,
  blue tint, light blue tint, blue light, blue cut, blue block, UV, UV blocking, blocking, protection, water content,
  moisture, comfort, comfortable, clarity, technology, Lacreon, Hydraclear, Hydraclear Plus, HydraLuxe, HydraGlyde,
  SmartShield, Aquaform, AquaComfort, MoistureSeal, high definition, power, powered, prescription, non-prescription,
  Rx only, base curve, diameter, BC, DIA, PWR, SPH, CYL, axis, lot, ref, material, pack, box, pair, pairs, pcs, contents,
  trial, sample, not for sale, new, sale, free, free shipping, original, official, premium, collection, series,
  edition, unisex, for dark eyes, for brown eyes, for women, for men, one size, EXP, MFG, made in,
  desechables, blandas, reemplazo, graduación, caja, uso diario, descarte, descartável, descartáveis,
  gelatinosa, gelatinosas, grau, caixa, par, kit, troca, incolor, souples, jetables, boîte,
  correction, renouvellement, port journalier, weich, weiche, Stärke, Packung, Dioptrien,
  dioptric, diopter, dioptrické, nedioptrické,
  软性, 亲水, 软性亲水, 透明片, 近视, 散光, 硅水凝胶, 矽水胶, 水凝胶, 抗蓝光, 滤蓝光, 防蓝光, 非球面, 高透氧, 含水量, 保湿,
  大直径, 小直径, 直径, 基弧, 度数, 盒装, 系列, 正品, 包邮, 官方, 旗舰店, 进口, 韩国, 日本, 台湾, 新品, 新款, 新色, 特价, 现货,
  免运, 预购, 抛弃式, 试用, 试戴, 维他命, 玻尿酸, 高度管理医療機器, 送料無料, クーポン, 新色登場, 公式, 度あり, 度入り,
  度付き, 使い捨て, 終日装用, 乱視用, 高含水, 低含水, シリーズ, シリコーンハイドロゲル, ブルーライト, ソフトコンタクトレンズ,
  ネコポス, メール便, ポスト便, 실리콘 하이드로겔, 난시용, 근시용, 무료배송, 블루라이트, 그래픽, 직경, 도수, 착용, 시리즈`;

// Dropped from the ends of a name, but kept inside one, as in "Gris de Lin".
export const joiningWords = `and by for from in of per the to with x com con da de do e em en para por y avec et pour
  für mit und von 装 型 式 用 入 入り 新 盒 箱 용`;

export const lensCare = `solution, multipurpose, multi-purpose, saline, cleaner, cleaning, disinfecting, peroxide,
  eye drops, drops, rewetting, lubricant, case, tweezers, applicator, remover, renu, Opti-Free, AOSept, Clear Care,
  RevitaLens, solución, solução, líquido, gotas, colírio, estojo, estuche, étui, gouttes, Lösung, Kombilösung,
  Kochsalzlösung, Pflegemittel, Augentropfen, Behälter, 护理液, 保养液, 清洁液, 润眼液, 润滑液, 眼药水, 滴眼液, 药水, 食盐水,
  伴侣盒, 双联盒, 收纳盒, 清洗器, 洗浄液, 保存液, 装着液, 消毒液, 目薬, ケース, 세척액, 보존액, 관리용액, 다목적, 식염수,
  인공눈물, 케이스, محلول, Systane, Hydration Plus, Hydration Boost`;

export const otherGoods = `glasses, sunglasses, eyeglasses, goggles, frame,
  polarized, readers, gafas, lentes de sol, óculos, lunettes, Brille,
  Sonnenbrille, 太阳镜, 太阳眼镜, 墨镜, 镜框, 镜架, 老花镜, サングラス, メガネ, 선글라스, 안경테,
  camera, compact lens, compact lenses, zoom, filter, lens cap, hood, telescope, magnifier, Canon, Nikon, Sony, 镜头, 相机,
  カメラ, 카메라, phone, smartphone, iPhone, Samsung, laptop, charger, cable, battery, headphone, earbuds, watch, ink,
  shampoo, shampooing, champú, xampu, conditioner, hair, wig, soap, lotion, serum, moisturizer, moisturiser, cleanser,
  toner, witch hazel,
  sunscreen, SPF, face, facial, body, skin care, day cream, hand cream, mask, wipes, wash, toothpaste, deodorant, perfume,
  parfum, eau de toilette, mascara, eyeliner, eyeshadow, eyebrow, brow, eyelash, eyelashes, lashes, lipstick, lip, nail,
  foundation, powder, cabelo, cabello, cheveux, Haarfarbe, 洗发, 染发, 面膜, 眼影, 眼线, 睫毛, 口红, 眉笔, シャンプー,
  ヘアカラー, マスカラ, アイライナー, アイシャドウ, マスク, 샴푸, 염색, 마스카라, 아이라이너, 섀도우, 마스크,
  vitamin, multivitamin, supplement, tablet, capsule, softgel, gummies, nutrition, formula, tea bags, green tea,
  black tea, Earl Grey, beans, rice, bread, juice, roast, cereal, sauce, flavor, ingredients, net wt,
  shirt, dress, jeans, pants, jacket, sweater, sock, shoe, sneaker, boot, glove, bag, wallet, earring, necklace, bracelet,
  bead, cotton, leather, towel, pillow, curtain, paint, candle, planner, calendar, notebook, journal, diary, magazine,
  news, report, pen, pencil, ticket, pass, 셔츠, 바지, 가방, 운동화, 양말, 니트, 코트, 자켓, 원피스, 지갑, 모자, シャツ, バッグ`;

export const receiptWords = `receipt, invoice, total, subtotal, tax, VAT, cash, cashier, change, paid, payment, card, Visa,
  Mastercard, amount due, thank you, order number, recibo, factura, IVA, efectivo, cambio, cupom fiscal, nota fiscal, CNPJ,
  troco, dinheiro, facture, TVA, TTC, espèces, Rechnung, Quittung, Kassenbon, Summe, MwSt, Gesamt, 收据, 发票, 小票, 合计,
  小计, 总计, 找零, 实付, 现金, 收银, 領収書, 領収証, レシート, お釣り, お預り, 消費税, 영수증, 합계, 부가세, 결제, 카드, فاتورة`;
