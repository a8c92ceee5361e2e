export const region = {
  read() {
    const locale = navigator.language;
    // Intl counts Sunday as 7. Firefox has no week data.
    const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 7;
    return {
      locale,
      uses24HourClock: !new Intl.DateTimeFormat(locale, {hour: 'numeric'}).resolvedOptions().hour12,
      firstWeekday: firstDay % 7,
    };
  },
};
