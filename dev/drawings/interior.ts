import {
  BODY,
  drawLandscape,
  drawShadow,
  drawSymmetricPair,
  GLASS,
  METAL,
  RUBBER,
  TRIM,
  WOOD,
  type Appearance,
} from './scenery';

export function drawCab(appearance: Appearance): string {
  return `
    <g transform="translate(0 -110)">${drawLandscape(appearance)}</g>
    <path d="M0 0h800v600H0zM130 50q-26 0-34 26L36 320h728L704 76q-8-26-34-26z" fill="#DDE1E7" fill-rule="evenodd"/>
    <path d="M394 44h12v30h-12z" fill="${TRIM}"/>
    <rect x="344" y="68" width="112" height="36" rx="14" fill="#9DB4CC" stroke="${TRIM}" stroke-width="7"/>
    <path d="M0 326q400-62 800 0v274H0z" fill="${TRIM}"/>
    <path d="M0 366q400-40 800 0v84H0z" fill="#A4ADBB"/>
    <path d="M0 470h800v130H0z" fill="${RUBBER}"/>
    <rect x="338" y="306" width="124" height="220" rx="18" fill="#252B36"/>
    <rect x="350" y="320" width="100" height="68" rx="8" fill="#CFE6D4"/>
    <path d="M366 378l22-26 26 8 20-28" fill="none" stroke="#1E88D2" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
    <g fill="${METAL}"><circle cx="368" cy="416" r="11"/><circle cx="400" cy="416" r="11"/><circle cx="432" cy="416" r="11"/>
      <path d="M396 470h8v40h-8z"/><circle cx="400" cy="466" r="15"/></g>
    <rect x="490" y="374" width="190" height="60" rx="10" fill="none" stroke="#7C8696" stroke-width="3"/>
    <rect x="148" y="292" width="152" height="70" rx="32" fill="${RUBBER}"/>
    <g fill="${GLASS}" stroke="#7FD6FF" stroke-width="3"><circle cx="194" cy="334" r="19"/><circle cx="254" cy="334" r="19"/></g>
    <g fill="none" stroke="#0E1015" stroke-width="20"><circle cx="224" cy="388" r="88"/><path d="M138 388h172M224 388v88"/></g>
    <circle cx="224" cy="392" r="32" fill="#252B36"/><circle cx="224" cy="392" r="10" fill="${METAL}"/>
    ${drawSymmetricPair(`
      <rect x="34" y="380" width="60" height="38" rx="8" fill="${RUBBER}"/>
      <path d="M42 392h44M42 406h44" stroke="#687284" stroke-width="4"/>
      <rect x="96" y="516" width="240" height="140" rx="46" fill="#5B6577"/>
      <rect x="156" y="516" width="120" height="140" fill="${appearance.stripeColor}"/>`)}`;
}

export function drawLivingArea(appearance: Appearance): string {
  return `
    <path d="M0 0h800v600H0z" fill="#F1E9DC"/>
    <svg x="250" y="150" width="300" height="156" viewBox="0 0 800 416">${drawLandscape(appearance)}</svg>
    <rect x="246" y="146" width="308" height="164" rx="18" fill="none" stroke="${TRIM}" stroke-width="12"/>
    <path d="M0 0h800v104H0z" fill="${WOOD}"/><path d="M0 104h800v8H0z" fill="#FFE9B0"/>
    ${drawSymmetricPair(`
      <path d="M216 130h58q-2 90-36 124l10 70h-32z" fill="${appearance.stripeColor}"/>
      <g fill="${BODY}"><rect x="14" y="14" width="182" height="76" rx="10"/><rect x="210" y="14" width="182" height="76" rx="10"/></g>
      <path d="M85 74h40M281 74h40" stroke="#7C8696" stroke-width="6" stroke-linecap="round"/>`)}
    <path d="M0 520h800v80H0z" fill="#A9805A"/><path d="M0 544h800M0 574h800" stroke="#96704D" stroke-width="3"/>
    <rect x="250" y="342" width="360" height="110" rx="24" fill="#6C7A90"/>
    <path d="M250 470h360v60H250z" fill="${WOOD}"/>
    <rect x="240" y="432" width="380" height="48" rx="18" fill="#8391A7"/>
    <rect x="266" y="366" width="70" height="68" rx="16" fill="#F2B84B" transform="rotate(-8 300 400)"/>
    <rect x="526" y="366" width="70" height="68" rx="16" fill="${appearance.stripeColor}" transform="rotate(8 560 400)"/>
    <path d="M423 430h14v128h-14z" fill="${METAL}"/><ellipse cx="430" cy="560" rx="46" ry="9" fill="${METAL}"/>
    <rect x="338" y="416" width="184" height="16" rx="8" fill="#EBC99B"/>
    <path d="M384 390h26v26h-26zM446 390h26v26h-26z" fill="${BODY}"/>
    <path d="M410 396c14 0 14 14 0 14M472 396c14 0 14 14 0 14" fill="none" stroke="${BODY}" stroke-width="4"/>
    <path d="M0 366h214v184H0z" fill="${WOOD}"/><rect x="-10" y="352" width="234" height="18" rx="7" fill="${TRIM}"/>
    <g fill="${BODY}"><rect x="14" y="384" width="186" height="68" rx="8"/><rect x="14" y="464" width="186" height="72" rx="8"/></g>
    <path d="M86 402h42M86 482h42M44 350v-48q0-20 20-20t20 20" fill="none" stroke="#7C8696" stroke-width="7" stroke-linecap="round"/>
    <path d="M128 352q0-42 30-42 20 0 26 18l16-10-10 34z" fill="#D9403F"/>
    <path d="M140 316q18-32 36 0" fill="none" stroke="${TRIM}" stroke-width="5"/>
    <path d="M646 112h154v438H646z" fill="${WOOD}"/>
    <rect x="662" y="190" width="150" height="300" rx="10" fill="${TRIM}"/>
    <path d="M680 214v40M680 304v70" stroke="${METAL}" stroke-width="7" stroke-linecap="round"/>
    <path d="M662 278h138" stroke="${WOOD}" stroke-width="4"/>`;
}

export function drawDashboard({ stripeColor }: Appearance): string {
  return `
    <path d="M0 0h800v600H0z" fill="#A4ADBB"/>
    <path d="M0 190q400-130 800 0v410H0z" fill="${TRIM}"/>
    <rect x="70" y="170" width="660" height="290" rx="140" fill="#0E1015" stroke="#566072" stroke-width="6"/>
    ${drawDial(212, -120)}${drawDial(588, -84)}
    <rect x="338" y="250" width="124" height="132" rx="12" fill="${GLASS}"/>
    <path d="M356 286h90" stroke="#DDF4FF" stroke-width="24" stroke-dasharray="11 4.5"/>
    <path d="M354 320h92" stroke="#4A617F" stroke-width="2"/>
    <path d="M356 350h90" stroke="#4ADE9B" stroke-width="14" stroke-dasharray="8.5 3"/>
    <path d="M356 214l18-12v24zM444 214l-18-12v24z" fill="#4ADE9B"/>
    <circle cx="380" cy="416" r="8" fill="#FFBE4D"/><circle cx="420" cy="416" r="8" fill="#FF6B6B"/>
    <path d="M60 600q60-84 220-84h240q160 0 220 84z" fill="${RUBBER}"/>
    <circle cx="400" cy="584" r="38" fill="${stripeColor}" stroke="${METAL}" stroke-width="7"/>`;
}

export function drawEquipment(appearance: Appearance): string {
  return `
    ${drawLandscape(appearance)}
    ${drawShadow(270, 512)}
    <path d="M196 510l112-108M308 510L196 402M196 404l-8-130M308 404l8-130" stroke="${TRIM}" stroke-width="8" stroke-linecap="round"/>
    <path d="M186 272q66 14 132 0l-8 112H194zM184 392h136l-6 26q-62 16-124 0z" fill="${appearance.stripeColor}"/>
    <path d="M168 364h34M302 364h34" stroke="${RUBBER}" stroke-width="11" stroke-linecap="round"/>
    <path d="M366 356l-12 154M604 356l12 154" stroke="${METAL}" stroke-width="9" stroke-linecap="round"/>
    <rect x="340" y="342" width="290" height="18" rx="8" fill="${WOOD}"/>
    <path d="M394 274q20-46 40 0" fill="none" stroke="${TRIM}" stroke-width="4"/>
    <path d="M396 282h36l4 48h-44z" fill="#FFE29A"/>
    <path d="M396 278h36M392 335h44" stroke="${TRIM}" stroke-width="14" stroke-linecap="round"/>
    <rect x="478" y="318" width="116" height="24" rx="6" fill="${TRIM}"/>
    <path d="M504 316v-36h64v36z" fill="#D9403F"/>
    <path d="M498 278h76M532 270h8" stroke="${METAL}" stroke-width="7" stroke-linecap="round"/>
    <rect x="380" y="424" width="128" height="88" rx="12" fill="${BODY}"/>
    <rect x="374" y="410" width="140" height="24" rx="9" fill="#2A76C4"/>
    <rect x="542" y="394" width="36" height="30" rx="7" fill="none" stroke="${TRIM}" stroke-width="6"/>
    <rect x="526" y="416" width="68" height="92" rx="24" fill="#F2B84B"/>
    <path d="M526 462h68" stroke="#D39A2F" stroke-width="4"/><path d="M538 504h44v9h-44z" fill="${TRIM}"/>`;
}

function drawDial(centerX: number, needleDegrees: number): string {
  const ticks = Array.from(
    { length: 13 },
    (_, tickIndex) =>
      `<path d="M0-96v${tickIndex % 2 === 0 ? 20 : 10}" transform="rotate(${tickIndex * 20 - 120})"/>`,
  );
  return `
    <g transform="translate(${centerX} 315)">
      <circle r="110" fill="#161C28" stroke="${METAL}" stroke-width="5"/>
      <g stroke="#DDF4FF" stroke-width="4">${ticks.join('')}</g>
      <path d="M-54 31a62 62 0 1 1 108 0" fill="none" stroke="#22C3FF" stroke-width="3"/>
      <path d="M-5 14L0-88l5 102z" fill="#FF6B6B" transform="rotate(${needleDegrees})"/>
      <circle r="15" fill="#566072"/>
    </g>`;
}
