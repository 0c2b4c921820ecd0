export function createFixtures() {
  return {};
}

function buildPurposeCase(caller, purpose, status) {
  return { name: `${caller}, ${purpose}`, caller, status, buildInput: () => ({ body: { purpose, sizeBytes: 100 } }) };
}

export const expectations = {
  createUpload: {
    otherOwner: 200,
    otherManager: 200,
    employee: 403,
    accountant: 403,
    buildInput: () => ({ body: { purpose: 'document', sizeBytes: 100 } }),
    extraCases: [
      buildPurposeCase('employee', 'signature', 200),
      buildPurposeCase('employee', 'import', 403),
      buildPurposeCase('accountant', 'import', 200),
    ],
  },
};
