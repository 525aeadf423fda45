import { startPreview } from '../../../dev/startPreview'

await startPreview(Number(process.argv[2]))
