import { inviteMember } from '../../factories/companies.ts';
import { buildSignInput, createDocument, createSentDocument } from '../../factories/documents.ts';
import { ALLOWED, buildManagerCase, FOR_MANAGERS, NOT_FOUND } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ server, owner, branch, otherBranch, members }) {
  const privateFields = { title: PRIVATE_MARKER, branchId: branch.id };
  const contact = await owner.callRoute('createContact', {
    body: { type: 'customer', name: PRIVATE_MARKER, branchId: branch.id },
  });
  const sharedContact = await owner.callRoute('createContact', { body: { type: 'supplier', name: 'Andes' } });
  const signers = [{ contactId: contact.id }, { contactId: sharedContact.id }];
  const document = await createSentDocument(server, owner, signers, privateFields);
  return {
    contact,
    document,
    member: await inviteMember(owner, { branchIds: [branch.id] }),
    draft: await createDocument(server, owner, privateFields),
    deletableDraft: await createDocument(server, owner, privateFields),
    withdrawableDocument: await createSentDocument(server, owner, signers, privateFields),
    signInput: await buildSignInput(server, owner, document, { contactId: contact.id }),
    shared: {
      sharedContact,
      otherDraft: await createDocument(server, owner, { branchId: otherBranch.id }),
      receivedDocument: await createSentDocument(server, owner, [
        { memberId: members.employee.id },
        { memberId: members.otherManager.id },
        { contactId: sharedContact.id },
      ]),
    },
  };
}

const buildInput = ({ document }) => ({ params: document });
const hidden = { ...NOT_FOUND, accountant: 404, buildInput };
const managed = { ...FOR_MANAGERS, buildInput };

function buildSignerCases(name, status, buildBody) {
  return ['employee', 'otherManager'].map((caller) => ({
    name: `${caller} ${name}`,
    caller,
    status,
    buildInput: (fixtures) => ({ params: fixtures.receivedDocument, body: buildBody?.(fixtures) }),
  }));
}

function buildOutOfScopeCase(field, buildBody) {
  return buildManagerCase(`${field} out of scope`, 404, (fixtures) => ({
    params: fixtures.otherDraft,
    body: buildBody(fixtures),
  }));
}

const readableBySigners = { ...hidden, extraCases: buildSignerCases('as a signer', 200) };

export const expectations = {
  listDocuments: ALLOWED,
  getDocument: readableBySigners,
  getDocumentFile: readableBySigners,
  getSignatureImages: readableBySigners,
  createDocument: {
    ...managed,
    buildInput: ({ branch }) => ({ body: { title: 'Lease', kind: 'other', branchId: branch.id } }),
  },
  updateDocument: {
    ...managed,
    buildInput: ({ draft }) => ({ params: draft, body: {} }),
    extraCases: [
      buildOutOfScopeCase('branchId', ({ branch }) => ({ branchId: branch.id })),
      buildOutOfScopeCase('fileKey', ({ draft }) => ({ fileKey: draft.fileKey })),
    ],
  },
  deleteDocument: { ...managed, buildInput: ({ deletableDraft }) => ({ params: deletableDraft }) },
  sendDocument: {
    ...managed,
    buildInput: ({ draft, member }) => ({ params: draft, body: { signers: [{ memberId: member.id }] } }),
    extraCases: [
      buildOutOfScopeCase('memberId', ({ member }) => ({ signers: [{ memberId: member.id }] })),
      buildOutOfScopeCase('contactId', ({ contact }) => ({ signers: [{ contactId: contact.id }] })),
    ],
  },
  remindSigners: { ...managed, extraCases: buildSignerCases('as a signer', 403) },
  withdrawDocument: {
    ...managed,
    buildInput: ({ withdrawableDocument }) => ({ params: withdrawableDocument }),
    extraCases: buildSignerCases('as a signer', 403),
  },
  signDocument: {
    ...managed,
    buildInput: ({ signInput }) => signInput,
    extraCases: buildSignerCases('for a contact', 403, ({ signInput, sharedContact }) => ({
      ...signInput.body,
      contactId: sharedContact.id,
    })),
  },
  declineDocument: {
    ...managed,
    buildInput: ({ document, sharedContact }) => ({
      params: document,
      body: { reason: 'Wrong rent', contactId: sharedContact.id },
    }),
  },
};
