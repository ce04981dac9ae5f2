export const reset = {
  title: 'Passwort vergessen?',
  message: 'Das kommt vor. Wir schicken dir einen Code, mit dem du ein neues wählst.',
  send: 'Code senden',
  codeTitle: 'Schau in dein Postfach',
  codeMessage: 'Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs.',
  code: 'Code aus der E-Mail',
  codeLength: 'Der Code hat {{length}} Ziffern.',
  wrongCode: 'Der Code stimmt nicht oder ist abgelaufen. Prüfe ihn, oder fordere einen neuen an.',
  newPassword: 'Neues Passwort',
  submit: 'Speichern und anmelden',
  resend: 'Neuen Code senden',
  resent: 'Ein neuer Code ist unterwegs',
};
