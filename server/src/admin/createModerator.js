import { emailSchema } from '@stoopside/domain/schemas/auth';
import { OperatorError } from '../errors.js';
import { createModerator } from '../modules/profiles/service.js';

export const createModeratorCommand = {
  name: 'create-moderator',
  usage: '--email ADDRESS',
  options: { email: { type: 'string', default: '' } },

  async run(context, { values }) {
    const { success, data: email } = emailSchema.safeParse(values.email);
    if (!success) {
      throw new OperatorError(`--email must be an email address, received "${values.email}"`);
    }
    const { isNew } = await createModerator(context, email);
    return `${isNew ? 'Created' : 'Promoted'} moderator ${email}. Sign in with that address in the app.`;
  },
};
