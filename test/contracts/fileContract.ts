import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { buildSignedReport } from '../factories/reports';
import { signInDevice, type ContractServer } from './contractServer';

const DESTINATION_PATH = '/cache/download';

function buildFile(mediaId: string = randomUUID()) {
  const bytes = randomBytes(1_000);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    reference: { mediaId, sha256 },
    content: { mime: 'image/jpeg', base64: bytes.toString('base64') },
  };
}

export function describeFileContract(server: ContractServer) {
  const { fileStore } = server.adapters;

  async function uploadFile() {
    const device = await signInDevice(server);
    const { reference, content } = buildFile();
    const remoteKey = await device.uploadMedia(reference, content);
    return { device, reference, content, remoteKey };
  }

  describe('media', () => {
    it('returns an uploaded file with its type and hash', async () => {
      const { device, reference, content } = await uploadFile();

      const file = await device.downloadMedia(
        reference.mediaId,
        DESTINATION_PATH,
      );

      expect(file).toEqual({ mime: content.mime, sha256: reference.sha256 });
      expect(await fileStore.readBase64(DESTINATION_PATH)).toBe(content.base64);
    });

    it('confirms only a file that it holds', async () => {
      const { device, reference } = await uploadFile();

      expect(await device.hasMedia(reference)).toBe(true);
      expect(await device.hasMedia(buildFile().reference)).toBe(false);
    });

    it('accepts a repeated upload', async () => {
      const { device, reference, content, remoteKey } = await uploadFile();

      expect(await device.uploadMedia(reference, content)).toBe(remoteKey);
    });

    it('refuses different bytes under a used id', async () => {
      const { device, reference } = await uploadFile();
      const otherFile = buildFile(reference.mediaId);

      await expect(
        device.uploadMedia(otherFile.reference, otherFile.content),
      ).rejects.toMatchObject({ status: 409, code: 'mediaConflict' });
    });

    it('refuses bytes that do not match the hash', async () => {
      const device = await signInDevice(server);

      await expect(
        device.uploadMedia(buildFile().reference, buildFile().content),
      ).rejects.toMatchObject({ status: 422, code: 'hashMismatch' });
    });

    it('does not return the file of another account', async () => {
      const { reference } = await uploadFile();
      const device = await signInDevice(server);

      await expect(
        device.downloadMedia(reference.mediaId, DESTINATION_PATH),
      ).rejects.toMatchObject({ status: 404, code: 'notFound' });
    });
  });

  describe('evidence', () => {
    it('returns a ZIP for a rental with a signed report', async () => {
      const device = await signInDevice(server);
      const report = buildSignedReport();
      await device.pushRecord('report', report);

      await device.downloadEvidence(report.rentalId, DESTINATION_PATH);

      const archive = fileStore.readFile(DESTINATION_PATH);
      expect(archive.toString('latin1', 0, 4)).toBe('PK\x03\x04');
    });

    it('answers 404 for a rental with no signed report', async () => {
      const device = await signInDevice(server);

      await expect(
        device.downloadEvidence(randomUUID(), DESTINATION_PATH),
      ).rejects.toMatchObject({ status: 404, code: 'notFound' });
    });
  });
}
