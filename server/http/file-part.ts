import type { MultipartFile } from '@fastify/multipart';
import type { Problem } from '../problem';

/** Makes reading a file fail as soon as it passes its limit. The parser alone would first wait for its end. */
export function failAtLimit(part: MultipartFile, problem: Problem): void {
  part.file.once('limit', () => part.file.destroy(problem));
}
