import { render } from '@testing-library/react-native';

import { createPdfView } from '../../src/adapters/pdfView';

function renderNativeProps(props) {
  const NativePdf = jest.fn(() => null);
  const PdfView = createPdfView(NativePdf);
  render(<PdfView path="/tmp/a.pdf" {...props} />);
  return NativePdf.mock.lastCall[0];
}

it('passes the path as an encoded file URL', () => {
  const { source } = renderNativeProps({ path: '/tmp/État 1.pdf' });

  expect(source).toEqual({ uri: 'file:///tmp/%C3%89tat%201.pdf' });
});

it('reports the page count when the PDF has loaded', () => {
  const onLoad = jest.fn();

  renderNativeProps({ onLoad }).onLoadComplete(4, '/tmp/a.pdf');

  expect(onLoad).toHaveBeenCalledWith(4);
});
