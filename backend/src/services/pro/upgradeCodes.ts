import { customAlphabet } from 'nanoid'
import { invalidField, Refusal, upgradeCodeAlphabet, upgradeCodeLength, type PageQuery } from '@slr/contract'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import { UpgradeCode, type UpgradeCodeRecord } from '@/models/UpgradeCode'
import { readUser } from '@/services/user/directory'
import { beforeId, toPage } from '@/utils/paging'
import { newId } from '@/utils/tokens'
import { changePlan } from './changePlan'

const newCode = customAlphabet(upgradeCodeAlphabet, upgradeCodeLength)
const unusedCodes = lookupBy(UpgradeCode, 'code', { status: 'unused' })

export const createCode = (tx: Tx, createdBy: string, note: string) => {
  const code: UpgradeCodeRecord = { _id: newId(), code: newCode(), note, status: 'unused', createdBy, createdAt: tx.now }
  tx.insert(UpgradeCode, code)
  return code
}

export const listCodes = async ({ cursor, limit }: PageQuery) =>
  toPage(await UpgradeCode.find(beforeId(cursor)).sort({ _id: -1 }).limit(limit + 1).lean(), limit, (code) => code._id)

export const withdrawCode = async (tx: Tx, id: string): Promise<UpgradeCodeRecord> => {
  const code = await readById(UpgradeCode, id, tx)
  if (code?.status !== 'unused') {
    throw code ? new Refusal('wrong_state', 'upgrade_code_spent') : new Refusal('not_found')
  }
  tx.update(UpgradeCode, { _id: id }, { $set: { status: 'withdrawn' } })
  return { ...code, status: 'withdrawn' }
}

/** Spends a code on a person's plan. A used code and a wrong one get the same answer. */
export const redeemCode = async (tx: Tx, userId: string, code: string) => {
  const user = await readUser(userId, tx)
  if (user.plan === 'pro') {
    throw new Refusal('wrong_state', 'already_pro', { field: 'code' })
  }
  const [unused] = await unusedCodes(code, tx)
  if (!unused) {
    throw invalidField('code', 'upgrade_code_refused')
  }
  tx.update(UpgradeCode, { _id: unused._id }, { $set: { status: 'used', usedBy: userId } })
  return changePlan(tx, user, 'pro')
}

/** Staff often note who a code is for. */
export const eraseCodeNotes = (tx: Tx, userId: string) => tx.update(UpgradeCode, { usedBy: userId }, { $set: { note: '' } }, { many: true })
