import { memo } from 'react';
import { issueMessage } from '../copy';
import { TextField } from './TextField';

// Saving marks every field as touched, which changes nothing that she can see.
const TypedControl = memo(function TypedControl({ onChange, ...props }) {
  return <TextField onChangeText={onChange} {...props} />;
});

/** Binds the field `name` of a `useSchemaForm` to a text field, or `as` any value-and-onChange control. */
export function FormField({ form, name, listeners, as: Control = TypedControl, ...props }) {
  return (
    <form.Field name={name} listeners={listeners}>
      {({ state: { value, meta }, handleChange }) => (
        <Control
          value={value}
          onChange={handleChange}
          error={meta.errors[0] && issueMessage(meta.errors[0])}
          {...props}
        />
      )}
    </form.Field>
  );
}
