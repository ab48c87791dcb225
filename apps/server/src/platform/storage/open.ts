import { StartupError, type Settings } from '../settings';
import { diskStorage } from './disk';
import { s3Storage } from './s3';
import type { Storage } from './storage';

/** The bucket if one is set, and otherwise the folder. */
export function openStorage(settings: Settings): Storage {
  const { FILES_DIR, S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (url && accessKeyId && secretAccessKey)
    return s3Storage({ url, region: settings.S3_REGION, accessKeyId, secretAccessKey });
  if (url) throw new StartupError('Set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY to the keys of the bucket in S3_URL.');
  if (!FILES_DIR)
    throw new StartupError('Set FILES_DIR to the folder that holds uploaded files, or S3_URL to a bucket.');
  return diskStorage(FILES_DIR);
}
