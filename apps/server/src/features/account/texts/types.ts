/** `introduction` leads into the operator's name and address. */
type DocumentTexts = { title: string; introduction: string; sections: { heading: string; text: string }[] };

export type DeletionTexts = {
  title: string;
  consequences: string;
  billingWarning: string;
  alternatives: string;
  emailLabel: string;
  sendCodeLabel: string;
  formatCodePrompt: (email: string) => string;
  codeLabel: string;
  confirmLabel: string;
  newCodeLabel: string;
  deletedTitle: string;
  notFoundTitle: string;
  errors: Record<'invalidEmail' | 'invalidCode' | 'tooManyAttempts', string>;
};

export type PageTexts = {
  terms: DocumentTexts;
  privacy: DocumentTexts;
  contact: DocumentTexts;
  deletion: DeletionTexts;
};
