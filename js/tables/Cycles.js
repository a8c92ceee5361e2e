// `days` is added to the opening day. `soonDays` is the most days left that count as "Expiring soon".
export const cycles = {
  daily: {days: 0, soonDays: 0},
  monthly: {days: 30, soonDays: 5},
  yearly: {days: 365, soonDays: 30},
};

// The lives printed on boxes. Rounding one up to its cycle would be unsafe, so `replaceAfterDays` shortens the cycle.
export const lives = {
  daily: {cycle: 'daily', replaceAfterDays: null},
  twoWeeks: {cycle: 'monthly', replaceAfterDays: 14},
  monthly: {cycle: 'monthly', replaceAfterDays: null},
  threeMonths: {cycle: 'yearly', replaceAfterDays: 90},
  sixMonths: {cycle: 'yearly', replaceAfterDays: 180},
  yearly: {cycle: 'yearly', replaceAfterDays: null},
};
