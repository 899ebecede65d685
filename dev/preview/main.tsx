import { createRoot } from 'react-dom/client';

import { Preview } from './Preview';
import { createPreviewServices } from './services';

import './preview.css';

const container = document.querySelector('#root');
if (!container) throw new Error('index.html has no #root element.');

createRoot(container).render(<Preview services={await createPreviewServices()} />);
