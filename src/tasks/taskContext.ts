import type { Database } from '@/database/database';
import type { Services } from '@/services/services';

export interface TaskContext {
  services: Services;
  database: Database;
}
