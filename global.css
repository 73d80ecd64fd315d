@import "tailwindcss";
@import "uniwind";

/* "static" keeps the variables that only useCSSVariable reads. */
@theme static {
  --color-white: #ffffff;
  --color-teal: #0b7d77;
  --color-teal-shadow: #07524e;
  --color-blue: #2068d4;
  --color-blue-shadow: #14448c;
  --color-violet: #7a4bd6;
  --color-violet-shadow: #50308f;
  --color-pink: #c42f74;
  --color-pink-shadow: #821e4d;
  --color-orange: #c14a10;
  --color-orange-shadow: #80300a;
  --color-green: #2b7f35;
  --color-green-shadow: #1b5322;
  --color-destructive: #cc2f35;
  --color-destructive-shadow: #871e22;
  --color-warning: #946200;
  --color-warning-shadow: #614000;
}

@theme {
  /* React Native selects a custom font by family name, so each weight is its own family. */
  --font-weight-*: initial;
  --font-normal: "Figtree_400Regular";
  --font-semibold: "Figtree_600SemiBold";
  --font-bold: "Figtree_700Bold";
  --font-extrabold: "Figtree_800ExtraBold";

  --text-*: initial;
  --text-title: 30px;
  --text-title--line-height: 36px;
  --text-heading: 24px;
  --text-heading--line-height: 29px;
  --text-input: 19px;
  --text-input--line-height: 26px;
  --text-body: 17px;
  --text-body--line-height: 23px;
  --text-control: 15px;
  --text-control--line-height: 20px;
  --text-detail: 14px;
  --text-detail--line-height: 19px;
  --text-caption: 12px;
  --text-caption--line-height: 16px;

  --radius-hero: 24px;
  --radius-add: 20px;
  --radius-card: 18px;
  --radius-button: 16px;
  --radius-control: 13px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f3f3f6;
      --color-card: #ffffff;
      --color-foreground: #17171c;
      --color-muted: #e7e7ec;
      --color-muted-foreground: #64646f;
      --color-border: #e4e4e9;
      --color-thumb: #ffffff;
      --color-teal-subtle: #d9f0ed;
      --color-teal-foreground: #09625d;
      --color-blue-subtle: #dfeafc;
      --color-blue-foreground: #1a54ab;
      --color-violet-subtle: #ebe3fb;
      --color-violet-foreground: #6039ad;
      --color-pink-subtle: #fbe0ec;
      --color-pink-foreground: #9e255d;
      --color-orange-subtle: #fce6d8;
      --color-orange-foreground: #993a0c;
      --color-green-subtle: #def1df;
      --color-green-foreground: #21652a;
      --color-destructive-subtle: #fce1e1;
      --color-destructive-foreground: #ab2329;
      --color-warning-subtle: #fcefcf;
      --color-warning-foreground: #764e00;
    }

    @variant dark {
      --color-background: #131317;
      --color-card: #202026;
      --color-foreground: #f6f6f8;
      --color-muted: #2d2d35;
      --color-muted-foreground: #a3a3ae;
      --color-border: #31313a;
      --color-thumb: #474752;
      --color-teal-subtle: #173331;
      --color-teal-foreground: #79d6cd;
      --color-blue-subtle: #1c2a42;
      --color-blue-foreground: #95bdfa;
      --color-violet-subtle: #2c2443;
      --color-violet-foreground: #c2a9f7;
      --color-pink-subtle: #3b2130;
      --color-pink-foreground: #f59fc5;
      --color-orange-subtle: #3b281d;
      --color-orange-foreground: #f7ac7f;
      --color-green-subtle: #1d3220;
      --color-green-foreground: #90d698;
      --color-destructive-subtle: #3d2224;
      --color-destructive-foreground: #f8a0a2;
      --color-warning-subtle: #382d15;
      --color-warning-foreground: #f2c566;
    }
  }
}
