<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Showbound</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0b0b0c;
      }
      #root {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
      }
      #phone {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #phone * {
        scrollbar-width: none;
      }
      #phone input,
      #phone textarea {
        outline: none;
      }
      #controls {
        display: none;
        width: 220px;
        color: #a6abad;
        font:
          13px/18px Inter_400Regular,
          sans-serif;
      }
      #controls h2 {
        margin: 20px 0 8px;
        color: #f4f5f5;
        font:
          18px Jost_600SemiBold,
          sans-serif;
      }
      #controls a {
        display: block;
        margin-top: 6px;
        padding: 9px 12px;
        border-radius: 10px;
        background: #222426;
        color: #f4f5f5;
      }
      #controls label {
        display: flex;
        gap: 8px;
        padding: 5px 0;
        accent-color: #14dcc6;
      }
      @media (min-width: 900px) {
        #phone {
          width: 390px;
          max-height: min(844px, 100% - 32px);
          border-radius: 28px;
          outline: 1px solid #363a3c;
        }
        #controls {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
