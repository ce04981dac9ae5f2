import { render, screen, userEvent } from '@testing-library/react-native';

import { TextField } from '.';

const renderField = (props) => render(<TextField label="Title" value="" onChangeText={jest.fn()} {...props} />);

it('counts an emoji as one character', async () => {
  await renderField({ value: 'Dog 🐶', characterLimit: 60 });

  expect(screen.getByText('5/60')).toBeOnTheScreen();
});

it('keeps pasted text that exceeds the character limit', async () => {
  const onChangeText = jest.fn();
  await renderField({ characterLimit: 3, onChangeText });

  await userEvent.paste(screen.getByLabelText('Title'), 'Brush');

  expect(onChangeText).toHaveBeenCalledWith('Brush');
});

it('presents the error as an alert', async () => {
  await renderField({ error: 'Enter a title' });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a title/);
});

it('masks a password by default', async () => {
  await renderField({ secureTextEntry: true });

  expect(screen.getByLabelText('Title')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', async () => {
  await renderField({ secureTextEntry: true });

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Title')).toHaveProp('secureTextEntry', false);
});
