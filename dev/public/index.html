<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Kilomile</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        background: #475569;
      }
      #root {
        display: flex;
      }
      /* A phone draws no outline around a focused field. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web paints an active switch's thumb teal; on a phone it stays white. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: white !important;
      }
      /* The transform keeps modals, which are fixed, inside the phone-sized frame. */
      @media (min-width: 760px) {
        html {
          display: grid;
          align-items: center;
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          margin-left: calc(50vw - 365px);
          transform: translateZ(0);
        }
        body > div:not(#root) > div {
          overflow: clip;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
