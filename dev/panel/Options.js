export const daySteps = [
  [-1, '−1 day'],
  [1, '+1 day'],
  [7, '+7 days'],
  [31, '+31 days'],
];

export const storeOutcomes = {
  confirm: 'Confirm',
  refuse: 'Refuse',
  offline: 'Offline',
  noAnswer: 'No answer',
  late: 'Confirm after 20 s',
  duplicate: 'Duplicate id',
  pending: 'Pending',
  cancelled: 'Canceled',
  none: 'None handed in',
};

export const textEngines = {
  paddle: 'PaddleOCR',
  clear: 'Clear',
  empty: 'Empty',
  failing: 'Failing',
  slow: 'Slow',
  none: 'None handed in',
};

export const cameras = {real: 'Real', canned: 'Drawn box', denied: 'Denied', missing: 'Missing'};

export const permissions = {unasked: 'Not asked yet', allowed: 'Allowed', denied: 'Denied'};
