// Patterns match folded text: lowercase, no accents, simplified Chinese characters.

export const expiryLabels = [
  '(?<![a-z])exp(?:iry|ires?|iration|iracion|ira)?(?: ?date)?(?![a-z])',
  'use ?(?:by|before|until)|best ?before|valid ?(?:until|till|thru|to)',
  '(?<![a-z])(?:cad|val|venc?|vto|mhd|dlu)(?![a-z])',
  'caducidad|caduca|vencimi?ento|vence|validade|valido (?:ate|hasta)|(?:usar|utilizar) (?:antes|ate)',
  'peremption|utiliser (?:avant|jusqu)|(?:verwendbar|haltbar) ?bis|verw\\.? ?bis|verfall\\w*|ablaufdatum',
  '有效期限?|有效日期|失效日?期?|到期日?|保存期限|使用期限|限用日期|截止日期|保质期至',
  '유효 ?기[간한]|사용 ?기[한간]|유통 ?기한|انتهاء|[⌛⏳]',
];

// These follow their date.
export const untilSuffix = /^ ?(?:까지|まで|迄|到期|前使用)/;

export const manufactureLabels = [
  '(?<![a-z])(?:mfg|mfd|mfr|manuf|prod|fab|fabr|dom|made(?! in)|packed|pkd|herst)(?: ?date)?(?![a-z])',
  'manufactur(?:ed|e|ing)(?![a-z]| by| in)|produc(?:tion|ed)|fabrica(?:cion|cao|tion|do e[ml])|fabrique le|elaboracion',
  'herstell(?:ungs)?datum|hergestellt am|生产日?期?|制造日?期?|出厂日期|제조 ?(?:일자?|년월일|연월일)?|[اإ]نتاج|الصنع',
];
