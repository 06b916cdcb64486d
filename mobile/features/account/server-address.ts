import * as z from 'zod';

export interface ServerAddress {
  url: string;
  /** Set when an invite or password link was pasted. */
  inviteToken: string | null;
}

/** A link is often pasted with the message around it. */
const LINK = /https?:\/\/\S+/i;

function parse(typed: string): ServerAddress | null {
  const link = LINK.exec(typed)?.[0] ?? `https://${typed}`;
  if (/\s|:\/\/.*:\/\//.test(link) || !URL.canParse(link)) return null;
  const { origin, username, hash } = new URL(link);
  // An e-mail address would otherwise pass as a user at a host.
  if (username) return null;
  return { url: origin, inviteToken: /[#&]token=([\w-]+)/.exec(hash)?.[1] ?? null };
}

/** Takes a host's name, an address, or any link to the web app. */
export const serverAddressInput = z.object({
  address: z
    .string()
    .trim()
    .transform((typed, context) => {
      const address = parse(typed);
      if (!address) context.addIssue('Enter an address such as yard.example.com, or paste your invite link');
      return address ?? z.NEVER;
    }),
});
