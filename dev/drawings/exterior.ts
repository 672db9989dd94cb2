import {
  BODY,
  drawLandscape,
  drawShadow,
  drawSymmetricPair,
  drawWheel,
  flipShapes,
  GLASS,
  METAL,
  RUBBER,
  SEAM,
  TRIM,
  type Appearance,
} from './scenery';

export function drawFront(appearance: Appearance): string {
  return `
    ${drawEndOutline(appearance)}
    <rect x="346" y="142" width="108" height="28" rx="12" fill="${GLASS}"/>
    <path d="M296 192h208q13 0 15 13l9 86q1 13-13 13H285q-14 0-13-13l9-86q2-13 15-13z" fill="${GLASS}"/>
    <path d="M372 192h52l-66 112h-52zM440 192h16l-66 112h-16z" fill="#FFF" opacity=".1"/>
    <path d="M322 301l62-13M414 301l62-13" stroke="${RUBBER}" stroke-width="4" stroke-linecap="round"/>
    <path d="M254 326q146 18 292 0v15q-146 18-292 0z" fill="${appearance.stripeColor}"/>
    <rect x="242" y="420" width="316" height="56" rx="18" fill="${TRIM}"/>
    <path d="M336 368h128q9 0 7 9l-10 47H339l-10-47q-2-9 7-9z" fill="${RUBBER}"/>
    <path d="M344 382h112M347 396h106M350 410h100" stroke="#687284" stroke-width="4" stroke-linecap="round"/>
    ${drawSymmetricPair(`
      <path d="M266 360l46 8q7 2 8 9l2 19-50-3q-11-1-12-12l-1-15q0-7 7-6z" fill="#DCE8F3" stroke="${TRIM}" stroke-width="3"/>
      <circle cx="280" cy="378" r="10" fill="#FFE29A"/><circle cx="305" cy="382" r="7" fill="#FFF"/>
      <circle cx="280" cy="448" r="9" fill="${METAL}"/>`)}
    ${drawPlate(354, 437)}`;
}

export function drawRear(appearance: Appearance): string {
  return `
    ${drawEndOutline(appearance)}
    <path d="M255 296h290v16H255z" fill="${appearance.stripeColor}"/>
    <path d="M282 440l4-266q0-16 16-16h196q16 0 16 16l4 266M400 158v282" fill="none" stroke="${SEAM}" stroke-width="3"/>
    <rect x="370" y="136" width="60" height="9" rx="4" fill="#D9403F"/>
    ${drawSymmetricPair(`
      <rect x="300" y="184" width="88" height="88" rx="13" fill="${GLASS}"/>
      <rect x="257" y="326" width="19" height="92" rx="7" fill="#D9403F"/>
      <path d="M257 356h19v16h-19z" fill="#FFBE4D"/><path d="M257 372h19v14h-19z" fill="#FDECEC"/>
      <rect x="277" y="206" width="14" height="20" rx="4" fill="${TRIM}"/>`)}
    <path d="M348 184h24l-42 88h-20zM460 184h24l-42 88h-20z" fill="#FFF" opacity=".1"/>
    <rect x="409" y="322" width="10" height="34" rx="5" fill="${TRIM}"/>
    ${drawPlate(295, 378)}
    <rect x="242" y="436" width="316" height="40" rx="13" fill="${TRIM}"/>
    <rect x="330" y="444" width="140" height="8" rx="4" fill="#566072"/>`;
}

export function drawRightSide(appearance: Appearance): string {
  const slidingDoor = `
    <rect x="352" y="256" width="138" height="168" rx="8" fill="none" stroke="${SEAM}" stroke-width="2.5"/>
    <rect x="458" y="342" width="22" height="7" rx="3" fill="${TRIM}"/>
    <rect x="190" y="228" width="296" height="12" rx="6" fill="${TRIM}"/>`;
  return drawLandscape(appearance) + drawProfile(appearance) + slidingDoor;
}

export function drawLeftSide(appearance: Appearance): string {
  const serviceHatches = `
    <g fill="none" stroke="${SEAM}" stroke-width="2.5">
      <rect x="316" y="390" width="52" height="34" rx="5"/><circle cx="394" cy="406" r="9"/>
      <path d="M424 398h48M424 406h48M424 414h48"/>
    </g>`;
  return (
    drawLandscape(appearance) +
    flipShapes(drawProfile(appearance) + serviceHatches)
  );
}

export function drawRoof({ stripeColor }: Appearance): string {
  return `
    <path d="M0 0h800v600H0z" fill="#858A94"/>
    <path d="M0 0h800v72H0z" fill="#76A076"/><path d="M0 72h800v12H0z" fill="#B9BDC5"/>
    <g fill="#3F7358"><circle cx="70" cy="16" r="62"/><circle cx="150" r="44"/><circle cx="700" cy="6" r="56"/></g>
    <path d="M60 132h690M60 488h690M60 129v362" stroke="#FFF" stroke-width="6" opacity=".6"/>
    <rect x="128" y="208" width="564" height="232" rx="50" opacity=".22"/>
    <path d="M566 200l-8-24M566 420l-8 24" stroke="${TRIM}" stroke-width="16" stroke-linecap="round"/>
    <path d="M144 196h456q82 6 82 114t-82 114H144q-24 0-24-24V220q0-24 24-24z" fill="${BODY}"/>
    <path d="M140 200h420M140 420h420" stroke="${stripeColor}" stroke-width="8"/>
    <path d="M146 240h390M146 275h390M146 310h390M146 345h390M146 380h390" stroke="#E1E6EC" stroke-width="6" stroke-linecap="round"/>
    <path d="M560 222l46-8q32 96 0 192l-46-8q18-88 0-176z" fill="${GLASS}"/>
    <rect x="276" y="244" width="152" height="124" rx="6" fill="#1F3E72" stroke="${METAL}" stroke-width="5"/>
    <path d="M314 246v120M352 246v120M390 246v120M278 285h148M278 327h148" stroke="#6F93C9" stroke-width="2"/>
    <g fill="#4A617F" stroke="${SEAM}" stroke-width="7">
      <rect x="168" y="272" width="72" height="72" rx="14"/><rect x="458" y="298" width="62" height="62" rx="14"/>
    </g>
    <rect x="186" y="396" width="310" height="18" rx="9" fill="${TRIM}"/>`;
}

export function drawTyre(appearance: Appearance): string {
  return `
    ${drawLandscape(appearance)}
    <path d="M0 380h800v130H0z" fill="#4C515B"/>
    <path d="M0 0h800v400H0z" fill="${BODY}"/>
    <path d="M0 40h800v38H0zM0 88h800v8H0z" fill="${appearance.stripeColor}"/>
    <path d="M96 0v340M730 0v340" stroke="${SEAM}" stroke-width="5"/>
    <rect x="650" y="262" width="48" height="20" rx="8" fill="#FFBE4D"/>
    <path d="M0 336h172a230 230 0 0 1 456 0h172v84H0z" fill="${TRIM}"/>
    <path d="M198 420v-52a202 202 0 0 1 404 0v52z" fill="#0B0D12"/>
    ${drawShadow(210, 548)}
    ${drawWheel(400, 376, 176)}`;
}

/** The parts that the front and rear views share. */
function drawEndOutline(appearance: Appearance): string {
  return `
    ${drawLandscape(appearance)}
    ${drawShadow(196, 514)}
    ${drawSymmetricPair(`
      <rect x="266" y="440" width="50" height="76" rx="14" fill="${RUBBER}"/>
      <rect x="220" y="242" width="25" height="58" rx="9" fill="${TRIM}"/>
      <path d="M240 282h20v10h-20z" fill="${TRIM}"/>`)}
    <rect x="352" y="108" width="96" height="20" rx="8" fill="${TRIM}"/>
    <path d="M320 120h160q56 0 60 58l6 140 2 132H252l2-132 6-140q4-58 60-58z" fill="${BODY}"/>`;
}

/** The van from the side, facing right. */
function drawProfile({ stripeColor }: Appearance): string {
  return `
    ${drawShadow(290, 496)}
    <path d="M216 218h56M330 218h110" stroke="${TRIM}" stroke-width="14" stroke-linecap="round"/>
    <path d="M160 220h326q38 0 58 30l58 88 44 16q22 9 24 34v62H132V248q0-28 28-28z" fill="${BODY}"/>
    <path d="M132 358h522l13 16H132zM132 379h400l-6 4H132z" fill="${stripeColor}"/>
    <g fill="${GLASS}">
      <rect x="166" y="274" width="116" height="52" rx="12"/><rect x="364" y="270" width="114" height="62" rx="12"/>
      <path d="M514 268h22q8 0 12 7l38 59q4 8-6 8l-66-6q-8-1-8-9v-51q0-8 8-8z"/>
    </g>
    <path d="M222 274h26l-30 52h-26zM424 270h26l-36 62h-26z" fill="#FFF" opacity=".12"/>
    <path d="M498 258v172" stroke="${SEAM}" stroke-width="2.5"/>
    <rect x="508" y="344" width="22" height="7" rx="3" fill="${TRIM}"/>
    <rect x="572" y="312" width="16" height="34" rx="6" fill="${TRIM}"/>
    <path d="M628 356h22q14 8 18 24h-26q-12-4-14-24z" fill="#FFE29A"/>
    <rect x="130" y="346" width="11" height="58" rx="4" fill="#D9403F"/>
    <path d="M126 428h494v-20h48q8 0 8 8v34q0 10-10 10H136q-10 0-10-10z" fill="${TRIM}"/>
    <path d="M180 460v-10a56 56 0 0 1 112 0v10zM520 460v-10a56 56 0 0 1 112 0v10z" fill="${TRIM}"/>
    ${drawWheel(236, 452, 45)}${drawWheel(576, 452, 45)}`;
}

function drawPlate(x: number, y: number): string {
  return `
    <g transform="translate(${x} ${y})">
      <rect width="92" height="23" rx="4" fill="#FFF" stroke="#97A1B0" stroke-width="2"/>
      <path d="M1 2h10v19H1z" fill="#2A56B0"/>
      <path d="M19 12h15m5 0h25m5 0h15" stroke="#97A1B0" stroke-width="8"/>
    </g>`;
}
