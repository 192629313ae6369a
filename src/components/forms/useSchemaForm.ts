import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn
} from "react-hook-form";
import type { ZodType } from "zod";

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
>;

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  initialValues: NoInfer<Input>
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Input>
  });
}

/** `setValue` options for a change that the user made through another control. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };
