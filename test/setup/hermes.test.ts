test('crypto has no randomUUID, as on the phone', () => {
  expect(crypto.randomUUID).toBeUndefined();
});
