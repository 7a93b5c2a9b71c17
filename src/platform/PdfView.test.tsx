import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import {PdfView} from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderPdfView() {
  const callbacks = {onPageChange: jest.fn(), onError: jest.fn()};
  render(<PdfView uri="file:///cache/a.pdf" {...callbacks} />);
  const [nativeProps] = (Pdf as unknown as jest.Mock).mock.lastCall;
  return {...callbacks, nativeProps};
}

test('reports the first page when the document has loaded', () => {
  const {nativeProps, onPageChange} = renderPdfView();

  nativeProps.onLoadComplete(4, '/cache/a.pdf');

  expect(onPageChange).toHaveBeenCalledWith(1, 4);
});

test.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed. path=/cache/a.pdf', 'unreadable'],
])('reports "%s" as %s', (message, expected) => {
  const {nativeProps, onError} = renderPdfView();

  nativeProps.onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(expected);
});
