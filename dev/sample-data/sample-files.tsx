import type { LucideIcon } from 'lucide-react-native';
import BirdIcon from 'lucide-react-native/icons/bird';
import BugIcon from 'lucide-react-native/icons/bug';
import CatIcon from 'lucide-react-native/icons/cat';
import FishIcon from 'lucide-react-native/icons/fish';
import MoonStarIcon from 'lucide-react-native/icons/moon-star';
import SailboatIcon from 'lucide-react-native/icons/sailboat';
import ShellIcon from 'lucide-react-native/icons/shell';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server.browser';

import { encodeJpeg } from '../browser/pickers';

const ARTWORK: Record<string, [LucideIcon, string]> = {
  'attachments/bird.jpg': [BirdIcon, '#F3B94C'],
  'attachments/bug.jpg': [BugIcon, '#B99AF2'],
  'attachments/cat.jpg': [CatIcon, '#F3B94C'],
  'attachments/fish.jpg': [FishIcon, '#F28DB0'],
  'attachments/moon.jpg': [MoonStarIcon, '#7AAEF5'],
  'attachments/sailboat.jpg': [SailboatIcon, '#7AAEF5'],
  'attachments/shell.jpg': [ShellIcon, '#17CDB9'],
  'attachments/sparkles.jpg': [SparklesIcon, '#F3B94C'],
};

/** A minimal one-page PDF. Viewers rebuild the omitted cross-reference table. */
const SAMPLE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Contents 4 0 R/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 50>> stream
BT /F1 30 Tf 72 690 Td (Exhibitor agreement) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

function Artwork({ icon: Glyph, color }: { icon: LucideIcon; color: string }): ReactNode {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
      <linearGradient id="shade" x2="1" y2="1">
        <stop stopOpacity="0" />
        <stop offset="1" stopOpacity="0.3" />
      </linearGradient>
      <rect width="400" height="400" fill={color} />
      <rect width="400" height="400" fill="url(#shade)" />
      <g transform="translate(135 135)">
        <Glyph size={130} color="#161718" />
      </g>
    </svg>
  );
}

function Receipt(): ReactNode {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
      <rect width="600" height="800" fill="#F7F4EC" />
      <text x="300" y="180" textAnchor="middle" fontFamily="monospace" fontSize="48">
        RECEIPT
      </text>
      <path
        d="M80 280h260m100 0h80M80 350h200m160 0h80M80 420h290m70 0h80M80 580h120m200 0h120"
        stroke="#B9B4A6"
        strokeWidth="18"
      />
      <path d="M80 500h440" stroke="#555" strokeWidth="3" strokeDasharray="12" />
    </svg>
  );
}

/** Draws the content of a sample attachment. */
export async function createSampleFile(attachmentPath: string): Promise<Uint8Array> {
  if (attachmentPath.endsWith('.pdf')) return new TextEncoder().encode(SAMPLE_PDF);
  const artwork = ARTWORK[attachmentPath];
  const markup = renderToStaticMarkup(
    artwork ? <Artwork icon={artwork[0]} color={artwork[1]} /> : <Receipt />
  );
  return encodeJpeg(new Blob([markup], { type: 'image/svg+xml' }), Infinity);
}
