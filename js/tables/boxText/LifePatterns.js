// Patterns match folded text: lowercase, no accents, simplified Chinese characters.

const ONE = '1|one|una?|um|ein(?:en)?';
const DAYS = 'days?|dias?|jours?|tage?';
const WEEKS = 'weeks?|wks?|semanas?|semaines?|wochen';
const MONTHS = 'months?|mes(?:es)?|mois|monate?';
const YEARS = 'years?|anos?|an|jahr';
const ASIAN_MONTHS = ' ?(?:[个ヶケヵカか箇]月|개월|달)';

const spanOf = (amount, unit) => `(?<![a-z])(?:${amount})[\\s.·-]{0,2}(?:${unit})(?![a-z])`;
const wordOf = (words) => `(?<![a-z])(?:${words})(?![a-z])`;

// `named` can only mean how often a lens is replaced. `timed` is a length of time, which could be about anything.
export const lifePatterns = {
  daily: {
    named: [
      '(?:1|one)[\\s.·•・-]{0,3}da[yv](?!s(?![a-z]))|(?<![a-z])[il][.·•-]day',
      'da[il1]ly\\s?(?=disp|replace|contact|lens|colou?r)|single[ -]use|(?=dailies)',
      wordOf('daily|diari[ao]s?|journalieres?|journalier|quotidien(?:nes?)?|tageslinsen?'),
      '[每一1]?日抛|ワンデー|ワンデイ|1デー|1日(?:使い捨て|交换)|원데이|하루용|1일용|[1일]회용|(?:하루|1일) ?착용',
    ],
    timed: [spanOf(ONE, 'dia|jour|tag'), wordOf('1d')],
  },
  twoWeeks: {
    named: [
      '(?:bi|2|two)[\\s-]?weekly|fortnightly|2[.·-]?week(?!s)|(?:2|zwei)[ -]?wochen-?linsen?|14[ -]?tages?-?linsen?',
      wordOf('quin[cz]ena(?:l|les|is)|bi-?mensuel(?:les?)?'),
      '[双两二2]\\s?周抛?(?![間年])|半\\s?月抛|14[日天]抛|(?:2|ツー)ウ[ィイ]ーク|2周間(?:使い捨て|交换)|2주 ?착?용',
    ],
    timed: [spanOf('2|two|dos|duas|deux|zwei', WEEKS), spanOf('14|15', DAYS), wordOf('2w'), '2周間|2주'],
  },
  monthly: {
    named: [
      'month[l1i]y|1-?month(?!s)',
      wordOf('mensual(?:es)?|mensa(?:l|is)|mensuel(?:les?)?|monatslinsen?|monatlich'),
      '(?:每|[一1]个?)?月抛|ワンマンス|1マンス|マンスリー|먼슬리|한 ?달 ?착?용|1개월용',
    ],
    timed: [spanOf(ONE, MONTHS), spanOf('30', DAYS), spanOf('4', WEEKS), wordOf('1m'), `[1一한]${ASIAN_MONTHS}`],
  },
  threeMonths: {
    named: [
      'quarterly|(?:3-|three[ -])monthly|(?:3|drei)-?monats-?linsen?|vierteljahres-?linsen?|quartalslinsen?',
      wordOf('trimestra(?:l|les|is)|trimestriel(?:les?)?'),
      '季抛|[三3]个?月抛|3개월용',
    ],
    timed: [spanOf('3|three|tres|trois|drei', MONTHS), spanOf('90', DAYS), `[3三]${ASIAN_MONTHS}`],
  },
  sixMonths: {
    named: [
      'half[\\s-]{0,2}year(?:ly)?|(?:semi|bi)[\\s-]{0,2}ann?ual(?:ly)?|(?:6-|six[ -])monthly',
      '(?:6|sechs)-?monats-?linsen?|halb[\\s-]{0,2}jahres-?linsen?',
      wordOf('semestra(?:l|les|is)|semestriel(?:les?)?'),
      '半\\s?年抛|[六6]个?月抛|6개월용',
    ],
    timed: [
      spanOf('6|six|seis|sechs', MONTHS),
      spanOf('180', DAYS),
      spanOf('1[/⁄]2', YEARS),
      `[6六]${ASIAN_MONTHS}|半年`,
    ],
  },
  yearly: {
    named: ['yearly', wordOf('annual(?:ly)?|anua(?:l|les|is)|annuel(?:les?)?|jahreslinsen?'), '[一1]?年抛|1년용'],
    timed: [spanOf(ONE, YEARS), spanOf('12|twelve', MONTHS), spanOf('365', DAYS), `12${ASIAN_MONTHS}|[1一]年|1년`],
  },
};

// Schedules that the app has no life for. Matching them keeps "bimonthly" from being read as monthly.
export const otherSchedules = [
  '(?:bi|semi)[ -]?monthly',
  'weekly',
  '[双两二2]个?月抛',
  '[十七五57]日抛|10日抛',
  '周抛',
];

// What makes a time something other than a life, when it follows the time or stands shortly before it.
export const notLifeAfter =
  /^['s]{0,2}[\s-]{0,2}(?:(?:de|of|limited|or extended|and extended|manufacturer'?s?|official|local) ?)?(?:w[ea]{2}r|warrant|guarant|garant|suppl|shelf|old(?! f)|validity|subscription|vorrat|after|ago|check|clean|care(?![a-z])|分|份|量|用量|セット|パック|保[证証修固质]|质保|분|치|보증)/;
export const notLifeBefore =
  /(?:warranty|guarantee|garantia|garantie|shelf ?life|valid\w*|expir\w*|supply|within|haltbar\w*|suministro|保质期|有效期限?|保存期限?|使用期限|保[证証修固]|유효기간|유통기한|보증)[^\n\d,.;]{0,8}\s?$/;
export const eyeCheck = /doctor|exam(?!p)|check-?up|oftalm|ophtalmo|augenarzt|检查|検査|검사|검진/;
// "Daily use" and "uso diario" say that the lens comes out at night, not how long it lasts.
export const dailyWear =
  /da[il1]ly[\s-]?(?:use|usage|comfort|life|basis)|(?:uso|port|usage|limpieza|limpeza|entretien|cuidado)\s(?:diari[ao]|journalier|quotidien)|(?:clean|disinfect|remove|rinse|use|wear|worn)\w*(?: them| lenses)? daily(?! ?disp)/g;
