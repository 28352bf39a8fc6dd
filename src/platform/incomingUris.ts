import { applicationId } from 'expo-application';

import { fileSystem } from './fileSystem';

/** Where iOS puts its copy of an opened file, relative to the app's container. */
const INBOX_FILE_PATH = /^(Documents\/Inbox|tmp\/[^/]+-Inbox)\/(?!\.\.?$)[^/\\]+$/;

export function isFileOrContentUri(uri: string): boolean {
  return /^(file|content):\/\//.test(uri);
}

function isForeignContentUrl(url: URL): boolean {
  // The file providers of the app's libraries have the authority `<applicationId>.<name>`.
  const authority = decodeURIComponent(url.hostname).replace(/^.*@/, '');
  return !authority.startsWith(`${applicationId}.`);
}

/** iOS spells the same container with and without the `/private` prefix. */
function getCanonicalPath(url: URL): string {
  return decodeURIComponent(url.pathname).replace(/^\/private\//, '/');
}

function isInboxFileUrl(url: URL): boolean {
  const path = getCanonicalPath(url);
  const containerPath = getCanonicalPath(new URL('.', fileSystem.documentDirectoryUri));
  return path.startsWith(containerPath) && INBOX_FILE_PATH.test(path.slice(containerPath.length));
}

/**
 * Any app can send any URI, including one that names this app's database or attachments. Outside
 * the Inbox, the app's own files are the only ones that it could read through a file URI.
 */
export function isImportableUri(uri: string): boolean {
  const url = new URL(uri);
  return url.protocol === 'content:' ? isForeignContentUrl(url) : isInboxFileUrl(url);
}
