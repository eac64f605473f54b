.paper-map {
  --sea: #cfe1e6;
  --land: #f3ede2;
  --abroad: #e2ddd5;
  --coast: #b9ab98;
  --ink: #5c4440;
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.paper-map.dark {
  --sea: #16232a;
  --land: #352e2a;
  --abroad: #262220;
  --coast: #5d5148;
  --ink: #d8c2bd;
}

.paper-map > div {
  height: 100%;
  background: var(--sea);
}

.paper-map .portugal,
.paper-map .spain {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--coast);
  stroke-width: 1;
}

.paper-map .spain {
  fill: var(--abroad);
}

/* There are no streets, so a grid shows that the map is moving. */
.paper-map .leaflet-tile {
  background:
    linear-gradient(var(--coast) 1px, transparent 0) 0 0 / 64px 64px,
    linear-gradient(90deg, var(--coast) 1px, transparent 0) 0 0 / 64px 64px;
}

.paper-map .town {
  color: var(--ink);
  font: 12px PlusJakartaSans_700Bold;
  text-align: center;
  white-space: nowrap;
  text-shadow: 0 0 3px var(--land);
}

.paper-map .callout .leaflet-popup-content-wrapper,
.paper-map .callout .leaflet-popup-content,
.paper-map .callout button {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  text-align: left;
  cursor: pointer;
}

.paper-map .callout .leaflet-popup-tip-container {
  display: none;
}
