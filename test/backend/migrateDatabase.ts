// Run with tsx: node-pg-migrate is an ES module, which Jest cannot load.
import { migrate } from '../../backend/migrate';

void migrate(process.env.DATABASE_URL!);
