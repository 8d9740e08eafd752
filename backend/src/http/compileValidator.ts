import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import type { FastifySchemaCompiler } from 'fastify';
import type { TSchema } from 'typebox';

const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

type RequestSchema = TSchema & { properties?: Record<string, { maxLength?: number }> };
type RequestPart = Record<string, unknown> | null;

function findTextProblem(text: string, maxLength: number): string | undefined {
  // TypeBox counts graphemes, and one grapheme can hold any number of combining marks.
  const codePointCount = [...text].length;
  if (codePointCount > maxLength) {
    return `must have at most ${maxLength} characters, received ${codePointCount}`;
  }
  if (text.includes('\0')) return 'must not contain the NUL character';
  if (LONE_SURROGATE_PATTERN.test(text)) return 'must not contain a lone UTF-16 surrogate';
  return undefined;
}

function findTextFieldProblem(schema: RequestSchema, part: RequestPart): string | undefined {
  for (const [fieldName, { maxLength }] of Object.entries(schema.properties ?? {})) {
    const value = part?.[fieldName];
    if (maxLength === undefined || typeof value !== 'string') continue;
    const problem = findTextProblem(value, maxLength);
    if (problem) return `${fieldName} ${problem}`;
  }
  return undefined;
}

/** Validates with TypeBox, after checking that each free-text field can be stored unchanged. */
export const compileValidator: FastifySchemaCompiler<RequestSchema> = (route) => {
  const validateSchema = TypeBoxValidatorCompiler(route);
  return (part: RequestPart) => {
    const problem = findTextFieldProblem(route.schema, part);
    return problem ? { error: new Error(`${route.httpPart}/${problem}`) } : validateSchema(part);
  };
};
