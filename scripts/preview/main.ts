import { readPreviewSettings, startPreview } from './server';

startPreview(readPreviewSettings(process.env)).then(
  ({ origin, sampleUrl }) => {
    console.log(`\nWishlist is running at  ${origin}`);
    console.log(`A shop link to paste:   ${sampleUrl}\n`);
  },
  (error: NodeJS.ErrnoException) => {
    const taken = error.code === 'EADDRINUSE';
    console.error(taken ? 'That port is taken. Choose another with PORT.' : error.message);
    process.exitCode = 1;
  }
);
