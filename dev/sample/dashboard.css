#dashboard {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-height: 100vh;
  padding: 28px 32px 32px;
}

menu-button {
  position: absolute;
  top: 0;
  left: 0;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

header > div {
  flex: 1 0 260px;
  padding-left: 20px;
}

.grid {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(136px, 1fr);
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 16px;
}

.tall {
  grid-row: span 2;
}

.wide {
  grid-column: span 2;
}

.tile {
  justify-content: flex-end;
  text-align: left;
}

.tile .badge {
  margin-bottom: auto;
}

.tile[aria-pressed='true'] {
  background: var(--amber-tint);
}

.tile[aria-pressed='true'] .badge {
  background: var(--amber);
  color: #3b2600;
}

.tile[aria-pressed='true'] .when-off,
.tile[aria-pressed='false'] .when-on {
  display: none;
}

.card-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}

.dial {
  flex: 1 1 100px;
  min-height: 0;
  fill: none;
  stroke-linecap: round;
  stroke-width: 12;
}

.dial text {
  fill: var(--text);
  text-anchor: middle;
}

.stepper {
  display: flex;
  justify-content: center;
  gap: 20px;
}

.chart {
  flex: 1 1 80px;
  width: 100%;
  min-height: 0;
  margin: 12px 0 6px;
}

.chart path {
  vector-effect: non-scaling-stroke;
}

.agenda {
  display: grid;
  flex: 1;
  align-content: space-around;
  padding: 6px 0 0;
}

.agenda li {
  display: grid;
  padding-left: 12px;
  border-left: 4px solid var(--blue);
  border-radius: 3px;
}

.agenda li:nth-child(even) {
  border-color: var(--orange);
}

.player {
  flex-direction: row;
  align-items: center;
  gap: 18px;
}

.player .cover {
  align-items: center;
  justify-content: center;
  width: 96px;
  height: 96px;
  border-radius: 16px;
  background: linear-gradient(140deg, #2f6fdb, #8b5bd6 55%, #ee6c3a);
  color: #ffffff;
  font-size: 42px;
}

.player > div {
  display: grid;
  flex: 1;
}

.progress {
  height: 6px;
  margin-top: 14px;
  border-radius: 3px;
  background: linear-gradient(90deg, var(--blue) 38%, var(--inset) 38%);
}

nav {
  position: fixed;
  top: 52px;
  left: 12px;
  gap: 4px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}

@media (max-width: 899px) {
  header > div {
    flex-basis: 100%;
  }

  .grid {
    grid-auto-rows: minmax(112px, 1fr);
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .grid .card {
    padding-block: 14px;
  }

  .agenda li {
    line-height: 1.2;
  }
}

@media (max-width: 599px) {
  #dashboard {
    padding: 28px 16px;
  }

  .tall {
    grid-column: span 2;
  }
}
