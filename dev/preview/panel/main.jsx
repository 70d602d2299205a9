import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';
import './panel.css';

createRoot(document.getElementById('panel')).render(<ControlPanel />);
