import { touched } from 'expo-file-system';

const { copyPhoto, discardPhoto, photoForm } = jest.requireActual('./photo-files');

jest.mock('expo-file-system', () => {
  const touched = [];
  class File {
    exists = true;
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    copy = () => touched.push(this.uri);
    delete = () => touched.push(this.uri);
  }
  return { touched, File, Paths: { document: 'file:///new', basename: require('node:path').basename } };
});

test('a saved photo is copied, sent and deleted after an update has moved the documents folder', () => {
  const saved = 'file:///old/photo-1.jpg';
  jest.spyOn(FormData.prototype, 'append').mockImplementationOnce((_name, { uri }) => touched.push(uri));
  copyPhoto(saved);
  photoForm(saved);
  discardPhoto(saved);
  expect(touched).toEqual(Array(3).fill('file:///new/photo-1.jpg'));
});
