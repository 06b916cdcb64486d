import type { MultipartFile } from '@fastify/multipart';
import type { ApiError } from '../api-error';

/** Makes reading a file fail as soon as it passes its limit. The parser alone would first wait for its end. */
export function failAtLimit(part: MultipartFile, apiError: ApiError): void {
  part.file.once('limit', () => part.file.destroy(apiError));
}
