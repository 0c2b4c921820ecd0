import { createAsset, matchReadableAssets, updateAsset } from '#modules/workforce/assets';
import { matchIds } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { assetInputSchema, routes } from '@company-manager/contract';
import { sql } from 'kysely';
import { buildNameOrCodeSynonyms } from '../columns/ambiguous-synonyms.ts';
import { DATE, ID_COLUMN, MONEY, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { BRANCH_COLUMN, listRowIds, loadBranchIndex } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { isUnchanged, pickChanges } from '../planning/row-rules.ts';
import { matchTexts } from '../planning/text-keys.ts';

const columns = {
  tag: {
    ...TEXT,
    label: 'Tag',
    isRequired: true,
    synonyms: [
      'Asset tag',
      'Asset tag number',
      'Tag number',
      'Asset number',
      'Asset no',
      'Asset code',
      'Asset ID',
      'Code',
      'Serial number',
    ],
    hint: 'An existing tag updates that asset',
  },
  name: {
    ...TEXT,
    label: 'Name',
    isRequired: true,
    synonyms: ['Asset name', buildNameOrCodeSynonyms(['Asset']), 'Description', buildNameOrCodeSynonyms(['Item'])],
  },
  category: {
    ...TEXT,
    label: 'Category',
    isRequired: true,
    synonyms: ['Asset category', 'Asset type', 'Type', 'Class'],
  },
  purchaseCostMinor: {
    ...MONEY,
    label: 'Purchase cost',
    isRequired: true,
    synonyms: ['Purchase price', 'Acquisition cost', 'Cost', 'Price'],
  },
  purchaseDate: {
    ...DATE,
    label: 'Purchase date',
    isRequired: true,
    synonyms: [
      'Date of purchase',
      'Date purchased',
      'Acquisition date',
      'Purchased',
      'Bought',
      'Acquired',
      { headers: ['Date'], meanings: 'dates of purchase or other dates' },
    ],
  },
  branchName: BRANCH_COLUMN,
  id: ID_COLUMN,
};

export const assetImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context, rows) {
    const branches = await loadBranchIndex(context);
    const tags = rows.map((row) => row.tag);
    const assets = await context.transaction
      .selectFrom('assets')
      .selectAll()
      .select(selectName('branches', 'assets.branchId').as('branchName'))
      .select(sql<boolean>`${matchReadableAssets(context.actor)} is true`.as('isInScope'))
      .where((builder) => builder.or([matchIds('id', listRowIds(rows)), matchTexts('tag', tags)]))
      .execute();
    const matcher = new RowMatcher('tag', assets, (asset) => asset.tag);

    return {
      planRow({ id, branchName, ...values }, rowNumber) {
        const stored = matcher.matchRow(rowNumber, id, values.tag);
        const branchId = isUnchanged(stored?.branchName, branchName)
          ? undefined
          : branches.getId('branchName', branchName);
        if (!stored) {
          const input = parseRequestValue(assetInputSchema, { ...values, branchId });
          return { outcome: 'created', write: (writeContext) => createAsset(writeContext, input) };
        }
        const changes = pickChanges(stored, { ...values, branchId, tag: id ? values.tag : undefined });
        const input = changes && parseRequestValue(routes.updateAsset.body, changes);
        return input && { outcome: 'updated', write: (writeContext) => updateAsset(writeContext, stored.id, input) };
      },
    };
  },
};
