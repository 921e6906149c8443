import type { z } from 'zod'
import { problemTexts, type Language, type Problem, type TextValues } from '@slr/lang'

/** Names a problem as a zod check's message, so that the key is type-checked. */
export const problem = (key: Problem) => key

const sizeProblem = (origin: string, [text, list, number]: [Problem, Problem, Problem]) => {
  if (origin === 'string') {
    return text
  }
  return origin === 'array' ? list : number
}

const explain = (issue: z.core.$ZodIssue): [Problem, TextValues?] => {
  if (problemTexts.has(issue.message)) {
    return [issue.message, issue.code === 'custom' ? issue.params : undefined]
  }
  switch (issue.code) {
    case 'too_big':
      return [sizeProblem(issue.origin, ['too_long', 'too_many', 'too_high']), { max: Number(issue.maximum) }]
    case 'too_small':
      return issue.origin === 'string' && issue.minimum === 1
        ? ['required']
        : [sizeProblem(issue.origin, ['too_short', 'too_few', 'too_low']), { min: Number(issue.minimum) }]
    case 'invalid_value':
      return ['one_of', { options: issue.values.join(', ') }]
    case 'invalid_type':
      if (issue.expected === 'int') {
        return ['whole_number']
      }
      return [issue.message.endsWith('undefined') ? 'required' : 'not_valid']
    default:
      return ['not_valid']
  }
}

/** The first message for each field of a failed parse, by dotted path. */
export const describeIssues = (issues: z.core.$ZodIssue[], language: Language): Record<string, string> => {
  const fields: Record<string, string> = {}
  for (const issue of issues.slice(0, 50)) {
    fields[issue.path.join('.') || 'body'] ??= problemTexts(language, ...explain(issue))
  }
  return fields
}
