// Attached files in the browser's IndexedDB, so that a draft keeps them over a reload.
import { createStore, del, get, keys, set } from 'idb-keyval';
import { storedName } from './fileTypes';

const store = createStore('drafts', 'files');
const addresses = new Map();

const blobAt = async (uri) => (await fetch(uri)).blob();

export async function peek(uri, length) {
  const blob = await blobAt(uri);
  return { sizeBytes: blob.size, head: new Uint8Array(await blob.slice(0, length).arrayBuffer()) };
}

export async function digestOf(uri) {
  const digest = await crypto.subtle.digest('SHA-256', await (await blobAt(uri)).arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

// The bytes are copied, since a picked file is only a reference to one that may change.
export const saveDraftFile = async (uri, file) =>
  set(storedName(file), await (await blobAt(uri)).arrayBuffer(), store);

export const discardCopy = (uri) => URL.revokeObjectURL(uri);

// A page's copies end with it.
export const listCopies = async () => [];

export async function uploadPart(file) {
  const bytes = await get(storedName(file), store);
  return bytes ? new Blob([bytes], { type: file.mimeType }) : null;
}

export async function fileUri(file) {
  const name = storedName(file);
  const blob = !addresses.has(name) && (await uploadPart(file));
  if (blob) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}

export async function openFile(file) {
  const uri = await fileUri(file);
  if (!uri) throw new Error('The file is gone');
  window.open(uri, '_blank', 'noopener');
}

export const listDraftFiles = () => keys(store);

export async function deleteDraftFile(name) {
  URL.revokeObjectURL(addresses.get(name));
  addresses.delete(name);
  await del(name, store);
}
