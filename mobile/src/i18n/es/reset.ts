export const reset = {
  title: '¿Olvidaste tu contraseña?',
  message: 'A todos nos pasa. Te enviaremos un código para elegir otra.',
  send: 'Enviar código',
  codeTitle: 'Revisa tu correo',
  codeMessage: 'Si {{email}} tiene una cuenta, el código va en camino.',
  code: 'Código del correo',
  codeLength: 'El código tiene {{length}} dígitos.',
  wrongCode: 'Ese código no es correcto o ya venció. Revísalo o pide otro.',
  newPassword: 'Nueva contraseña',
  submit: 'Guardar y entrar',
  resend: 'Enviar otro código',
  resent: 'Un código nuevo va en camino',
};
