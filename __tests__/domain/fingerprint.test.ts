import { computeFingerprint } from '../../src/domain/fingerprint';
import fingerprintCases from '../../test/contracts/fingerprintCases.json';

describe('computeFingerprint', () => {
  it.each(fingerprintCases)(
    'agrees with the server on $name',
    ({ signedContent, fingerprint }) => {
      expect(computeFingerprint(signedContent)).toBe(fingerprint);
    },
  );
});
