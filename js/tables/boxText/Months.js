// January first. Each row holds the English, Spanish, Portuguese, French and German names, without accents.
export const monthNames = [
  'january jan enero ene janeiro janvier janv januar janner',
  'february feb febrero fevereiro fev fevrier fevr februar',
  'march mar marzo marco mars marz maerz mrz',
  'april apr abril abr avril avr',
  'may mayo maio mai',
  'june jun junio junho juin juni',
  'july jul julio julho juillet juil juli',
  'august aug agosto ago aout',
  'september sep sept septiembre setiembre setembro set septembre',
  'october oct octubre outubro out octobre oktober okt',
  'november nov noviembre novembro novembre',
  'december dec diciembre dic dezembro dez decembre dezember',
].map((row) => row.split(' '));

// Ordinal endings and joining words, as in "31st of March" or "1er mars".
export const dateFillers = ['st', 'nd', 'rd', 'th', 'of', 'de', 'del', 'er', 'o'];
