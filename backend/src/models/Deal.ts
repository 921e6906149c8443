import { Schema } from 'mongoose'
import { restraintSchema, turnSchema, type DealKind, type Restraint, type Turn } from '@slr/contract'
import { defineModel } from './defineModel'
import { flag, instant, oneOf, part, required, text, whole } from './shapes'
import type { Revised } from './transaction'

export interface DealTurn {
  userId: string
  turn: Turn
  /** The amount that this turn is about, where it is not the whole deal's. */
  amountMinor?: number
}

/** What loans and rentals have in common. Each kind adds its own fields to the same record. */
export interface DealRecord extends Revised {
  kind: DealKind
  creatorId: string
  /** One person until a link is claimed, then two. */
  parties: string[]
  /** False once nothing more can happen. */
  open: boolean
  /** Whose plan limit it counts toward. */
  activeFor: string[]
  /** Who it is waiting for, and for what: at most one turn a person. */
  turns: DealTurn[]
  waitingFor: string[]
  waitingSince: Date
  /** When time alone next changes it. */
  wakeAt?: Date
  /** How the Inbox and notifications name it. */
  headline: { amountMinor: number, currency: string, title?: string }
  timeZone: string
  termsVersion: number
  /** Who has signed the agreement at this terms version. */
  signedBy: string[]
  /** Who leaves it out of their lists while it is closed. */
  hiddenFor?: string[]
  restraints?: Restraint[]
  createdAt: Date
  updatedAt: Date
}

const schema = new Schema<DealRecord>(
  {
    _id: String,
    creatorId: text,
    parties: required([String]),
    open: flag,
    activeFor: required([String]),
    turns: required([part({ userId: text, turn: oneOf(turnSchema.options, true), amountMinor: Number })]),
    waitingFor: required([String]),
    waitingSince: instant,
    wakeAt: Date,
    headline: required(part({ amountMinor: whole, currency: text, title: String })),
    timeZone: text,
    termsVersion: whole,
    signedBy: required([String]),
    hiddenFor: [String],
    restraints: {
      type: [part({ measure: oneOf(restraintSchema.shape.measure.options, true), userId: text, ended: Boolean })],
      default: undefined,
    },
    revision: Number,
    createdAt: instant,
    updatedAt: instant,
  },
  { discriminatorKey: 'kind' },
)
schema.index({ parties: 1, kind: 1, open: -1, _id: -1 })
schema.index({ waitingFor: 1, waitingSince: -1, _id: -1 })
schema.index({ activeFor: 1 })
schema.index({ wakeAt: 1 }, { sparse: true })

export const Deal = defineModel('deals', schema)
