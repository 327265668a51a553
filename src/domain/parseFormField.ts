import { z } from 'zod';

/**
 * Parses one field inside a form-level transform and reports its issues under
 * `name`. A form uses it when the fields that apply depend on other fields.
 */
export function parseFormField<Output>(
  context: z.RefinementCtx,
  name: string,
  schema: z.ZodType<Output, string>,
  text: string,
): Output {
  const result = schema.safeParse(text);
  result.error?.issues.forEach(({ message }) =>
    context.addIssue({ code: 'custom', message, path: [name] }),
  );
  return result.success ? result.data : z.NEVER;
}
