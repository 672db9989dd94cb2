import { useState } from 'react';

import type { ReportDocument } from '../../../domain/entities/report';

/**
 * Keeps `document` as the signer first saw it. A draft reads its rates, terms
 * and parties from records that another phone can change during signing.
 */
export function useReviewedDocument(document: ReportDocument) {
  const [reviewedDocument, setReviewedDocument] =
    useState<ReportDocument | null>(document);

  // Each language has its own terms.
  if (reviewedDocument?.language !== document.language) {
    setReviewedDocument(document);
  }

  return {
    reviewedDocument: reviewedDocument ?? document,
    restartReview: () => setReviewedDocument(null),
  };
}
