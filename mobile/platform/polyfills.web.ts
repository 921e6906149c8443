import { z } from 'zod'

// The content security policy forbids the eval with which zod would compile its parsers.
z.config({ jitless: true })
