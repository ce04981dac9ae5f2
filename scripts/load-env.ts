// Importing this module loads the settings. The environment wins over .env, and .env over .env.example.
import { config } from 'dotenv';

config({ path: ['.env', '.env.example'], quiet: true });
