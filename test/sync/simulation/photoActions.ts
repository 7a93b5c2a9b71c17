import {isRefused} from '../../../src/domain/files';
import type {FileParent, Upload} from '../../../src/domain/files';
import {needsReopen} from '../../../src/sync/needsReopen';
import {queuePhoto} from '../../pickers';
import type {Step} from './schedule';
import type {SimulatedUser} from './SimulatedUser';

/** Selects an asset, an unclosed ticket, or the draft of a new ticket. */
function selectParent(user: SimulatedUser, step: Step): FileParent {
  const {resource, targetIndex} = step;
  const recordId = user.selectRecordId(resource, targetIndex);
  if (recordId && resource === 'assets') {
    return {parentType: 'asset', parentId: recordId};
  }
  const ticket = user.sync.records.getRecord('tickets', recordId ?? '');
  if (resource === 'tickets' && ticket && ticket.status !== 'closed') {
    return {parentType: 'ticket', parentId: ticket.id};
  }
  const {session} = user.openEditor('tickets');
  user.typeInEditor(step);
  return {parentType: 'ticket', parentId: session.recordId};
}

export async function takePhoto(
  user: SimulatedUser,
  step: Step,
): Promise<void> {
  const {device, checker} = user;
  const fileName = checker.photos.createFileName();
  queuePhoto(device.services, fileName, Buffer.from(fileName));
  await user.sync.uploads.selectFiles(selectParent(user, step), 'camera');
  // A crash before the upload is stored leaves a photo that has never been on screen.
  if (device.storage.durableStore.getString('uploads')?.includes(fileName)) {
    checker.photos.requirePhoto(fileName, device);
  }
}

/** Takes Retry all, and Reopen and retry where a closed ticket has refused an upload. */
export function retryUploads({device, sync}: SimulatedUser): void {
  for (const upload of device.uploads) {
    if (isRefused(upload) && needsReopen(sync, upload.parentId)) {
      sync.writes.reopenTicket(upload.parentId);
    }
    sync.uploads.retryUpload(upload.id);
  }
}

export function discardUpload(
  {checker, sync}: SimulatedUser,
  upload: Upload,
): void {
  checker.photos.waivePhotos([upload]);
  void sync.uploads.discardUpload(upload.id);
}
