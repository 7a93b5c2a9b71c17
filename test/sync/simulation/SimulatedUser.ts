import {randomUUID} from 'node:crypto';

import {filterFields, hasFields} from '../../../src/domain/records';
import type {EditableResource, FieldValues} from '../../../src/domain/records';
import {
  findDraft,
  getDraftKey,
  getFormName,
  isNewRecordDraft,
} from '../../../src/stores/draftStore';
import type {Sync} from '../../../src/sync/createSync';
import {openEditSession} from '../../../src/sync/editing/editSession';
import type {EditSession} from '../../../src/sync/editing/editSession';
import {
  getCurrentBase,
  toRecordBase,
} from '../../../src/sync/editing/recordBase';
import type {TextDraftName} from '../../../src/sync/editing/ticketWrites';
import {getInvolvedIds} from '../../../src/sync/outbox/dependencies';
import type {RecordReference} from '../../../src/sync/outbox/Mutation';
import {enqueueCreate} from '../enqueueCreate';
import type {SyncDevice} from '../SyncDevice';
import type {InvariantChecker} from './InvariantChecker';
import {selectItem} from './schedule';
import type {Step} from './schedule';
import {getDefaultFields, TEXT_FIELDS} from './seed';

interface Editor {
  resource: EditableResource;
  session: EditSession;
  recordValues: FieldValues;
  changedValues: FieldValues;
}

/** Does what the screens do, and tells the checker what the user has typed and seen. */
export class SimulatedUser {
  readonly device: SyncDevice;
  readonly checker: InvariantChecker;
  editor: Editor | null = null;

  constructor(device: SyncDevice, checker: InvariantChecker) {
    this.device = device;
    this.checker = checker;
  }

  get sync(): Sync {
    return this.device.sync;
  }

  selectRecordId(
    resource: EditableResource,
    index: number,
  ): string | undefined {
    return selectItem(this.sync.records.listRecords(resource), index)?.id;
  }

  openEditor(resource: EditableResource, recordId?: string): Editor {
    const session = openEditSession(this.sync, resource, recordId);
    const recordValues = session.record
      ? toRecordBase(session.record).fields
      : getDefaultFields(resource);
    const changedValues = session.restoredValues;
    session.storeValues(changedValues);
    this.markSeen({...recordValues, ...changedValues});
    this.editor = {resource, session, recordValues, changedValues};
    return this.editor;
  }

  typeInEditor({resource, targetIndex, optionIndex}: Step): void {
    const editor =
      this.editor ??
      this.openEditor(resource, this.selectRecordId(resource, targetIndex));
    const name = selectItem(TEXT_FIELDS[editor.resource], optionIndex)!;
    this.typeToken(
      {...editor.recordValues, ...editor.changedValues}[name],
      token => this.changeValues(editor, {[name]: token}),
    );
  }

  saveEditor(): void {
    if (!this.editor) {
      return;
    }
    const {resource, session, recordValues, changedValues} = this.editor;
    const {fields} = getCurrentBase(this.sync, {
      resource,
      recordId: session.recordId,
    });
    this.checker.waiveTokens(
      filterFields(fields, name => name in changedValues),
    );
    session.saveFields({...recordValues, ...changedValues});
    this.editor = null;
  }

  /** The new record refers to others, possibly unsent ones, and can repeat an inventory number. */
  createRecord(step: Step): void {
    const editor = this.openEditor(step.resource);
    this.chooseReferences(
      editor,
      step.targetIndex,
      `INV-${step.optionIndex % 3}`,
    );
    this.typeInEditor(step);
    this.saveEditor();
  }

  correctRecord({resource, recordId}: RecordReference): void {
    const editor = this.openEditor(resource, recordId);
    enqueueCreate(this.sync, 'sites', {
      name: 'Annex',
      code: 'ANX',
      city: null,
      active: true,
    });
    const lastSiteIndex = this.sync.records.listRecords('sites').length - 1;
    this.chooseReferences(editor, lastSiteIndex, randomUUID());
    this.saveEditor();
  }

  editDirectly({resource, targetIndex, optionIndex}: Step): void {
    const recordId = this.selectRecordId(resource, targetIndex) ?? '';
    const record: FieldValues | undefined = this.sync.records.getRecord(
      resource,
      recordId,
    );
    const name = selectItem(TEXT_FIELDS[resource], optionIndex)!;
    if (record) {
      this.markSeen(record[name]);
      this.typeToken(record[name], token =>
        this.sync.writes.editRecord(resource, recordId, {[name]: token}),
      );
    }
  }

  typeText(name: TextDraftName, ticketId: string): void {
    this.typeToken(this.getDraftText(name, ticketId), token =>
      this.sync.writes.storeTextDraft(name, ticketId, token),
    );
  }

  submitText(name: TextDraftName, ticketId: string): void {
    if (!this.getDraftText(name, ticketId)) {
      this.typeText(name, ticketId);
    }
    const {addComment, closeTicket} = this.sync.writes;
    const submit = name === 'comment' ? addComment : closeTicket;
    submit(ticketId, String(this.getDraftText(name, ticketId)));
  }

  addCost(ticketId: string): void {
    const {drafts, writes} = this.sync;
    const getValues = () =>
      findDraft(drafts, getDraftKey('cost', ticketId))?.values;
    if (!getValues()) {
      this.typeToken(null, description =>
        writes.storeCostDraft(ticketId, {description}),
      );
    }
    writes.addCost(ticketId, {
      description: String(getValues()?.description),
      quantity: '1',
      unitPrice: '5.00',
      currency: 'EUR',
    });
  }

  changeStatus(ticketId: string): void {
    const status = this.sync.records.getRecord('tickets', ticketId)?.status;
    if (status === 'open') {
      this.sync.writes.startTicket(ticketId);
    } else if (status === 'closed') {
      this.sync.writes.reopenTicket(ticketId);
    }
  }

  deleteRecord({resource, targetIndex}: Step): void {
    const recordId = this.selectRecordId(resource, targetIndex);
    const involvedIds = this.device.mutations.flatMap(getInvolvedIds);
    if (resource !== 'tickets' && recordId && !involvedIds.includes(recordId)) {
      const {drafts} = this.sync;
      // A successful delete also removes the record's draft.
      const unsubscribe = drafts.subscribe((_, previousState) =>
        this.checker.waiveTokens(
          previousState.drafts.find(draft => draft.recordId === recordId)
            ?.values,
        ),
      );
      this.sync.deleteRecord(resource, recordId).then(unsubscribe, unsubscribe);
    }
  }

  saveAllDrafts(): void {
    for (const draft of this.sync.drafts.getState().drafts) {
      const formName = getFormName(draft);
      if (formName === 'comment' || formName === 'resolution') {
        this.submitText(formName, draft.recordId);
      } else if (formName === 'cost') {
        this.addCost(draft.recordId);
      } else if (hasFields(draft.values)) {
        this.openEditor(
          formName,
          isNewRecordDraft(draft) ? undefined : draft.recordId,
        );
        this.saveEditor();
      }
    }
  }

  markSeen(value: unknown): void {
    this.checker.markSeen(this.device.user.id, value);
  }

  private getDraftText(name: TextDraftName, ticketId: string): unknown {
    return findDraft(this.sync.drafts, getDraftKey(name, ticketId))?.values
      .text;
  }

  private typeToken(
    replacedValue: unknown,
    storeToken: (token: string) => void,
  ): void {
    const token = this.checker.createToken(this.device.user.id);
    storeToken(token);
    // The keystroke that a crash interrupts has never been on screen.
    this.checker.waiveTokens(this.device.hasCrashed ? token : replacedValue);
  }

  private changeValues(editor: Editor, values: FieldValues): void {
    editor.changedValues = {...editor.changedValues, ...values};
    editor.session.storeValues(editor.changedValues);
  }

  private chooseReferences(
    editor: Editor,
    index: number,
    inventoryNo: string,
  ): void {
    const siteId = this.selectRecordId('sites', index) ?? randomUUID();
    if (editor.resource === 'assets') {
      this.changeValues(editor, {siteId, inventoryNo});
    } else if (editor.resource === 'tickets') {
      const assetId = this.selectRecordId('assets', index) ?? null;
      this.changeValues(editor, {siteId, assetId});
    }
  }
}
