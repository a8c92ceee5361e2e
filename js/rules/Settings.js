import {addDays} from './Days';

const caseDays = 90;

export const defaultSettings = {
  reminderTime: '09:00',
  notificationsOn: true,
  caseReminderOn: false,
  caseReplacedOn: null,
  // Android reports "denied" before the wearer has been asked, so the app has to remember asking.
  askedToNotify: false,
};

export const caseDueOn = ({caseReminderOn, caseReplacedOn}) =>
  caseReminderOn && caseReplacedOn ? addDays(caseReplacedOn, caseDays) : null;

export function changeSettings(data, fields, {today}) {
  const settings = {...data.settings, ...fields};
  const caseReplacedOn = settings.caseReplacedOn ?? (settings.caseReminderOn ? today : null);
  return {changes: {settings: {...settings, caseReplacedOn}}};
}

export const replaceCase = (data, _, context) => ({
  ...changeSettings(data, {caseReplacedOn: context.today}, context),
  replacedBefore: data.settings.caseReplacedOn,
});
