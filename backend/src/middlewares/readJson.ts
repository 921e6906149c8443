import express, { type RequestHandler } from 'express'
import { invalidField } from '@slr/contract'

const MAX_DEPTH = 16

const parseJson = express.json({ limit: '100kb' })

const nestsDeeper = (value: unknown, levels: number): boolean =>
  typeof value === 'object' && value !== null && (levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1)))

/** Reads a JSON body, and refuses one that is nested deeply enough to overflow the stack of whatever walks it next. */
export const readJson: RequestHandler = (req, res, next) =>
  parseJson(req, res, (error: unknown) => next(error ?? (nestsDeeper(req.body, MAX_DEPTH) ? invalidField('body', 'bad_json') : undefined)))
