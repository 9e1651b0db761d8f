// TimeZoneMiddleware reads this cookie. The login page sets it before the first console page renders.
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
document.cookie = `time_zone=${timeZone}; path=/; max-age=31536000; samesite=lax`;
