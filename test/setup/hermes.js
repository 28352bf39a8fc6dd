// Removes the APIs that Hermes lacks, so that a test fails where the phone would.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.Locale;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete Set.prototype.union;
delete Set.prototype.intersection;
delete Set.prototype.difference;

// The phone has only the polyfill of `getRandomValues`, and no `randomUUID` or `subtle`. The object
// is replaced instead of changed, because Jest itself uses the same one.
const { crypto } = globalThis;
Object.defineProperty(globalThis, 'crypto', {
  configurable: true,
  value: { getRandomValues: (array) => crypto.getRandomValues(array) },
});
